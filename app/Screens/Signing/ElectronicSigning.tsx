import type {IssuedCode} from '@sanh/common/accounts/models';
import type {Lease, Signature} from '@sanh/common/leases/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {ReasonSheet} from '../../Components/forms/ReasonSheet';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {
  useDeclineLeaseMutation,
  useRequestSigningCodeMutation,
} from '../../Services/signingService';
import {ContractReader} from './ContractReader';
import {SignSheet} from './SignSheet';

interface Props {
  lease: Lease;
  signature: Signature;
  onSigned: (receipt: Signature) => void;
}

export function ElectronicSigning(props: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const [requestCode, {isLoading}] = useRequestSigningCodeMutation();
  const [decline] = useDeclineLeaseMutation();
  const [issued, setIssued] = useState<IssuedCode>();
  const [declining, setDeclining] = useState(false);
  const {id, version} = props.lease;

  const askForCode = {
    busy: isLoading,
    onPress: () => attempt(() => requestCode({id}).unwrap().then(setIssued)),
  };

  return (
    <>
      <ContractReader
        lease={props.lease}
        accept={{...askForCode, label: t('signing.proceed')}}
        refuse={{
          label: t('signing.decline.start'),
          onPress: () => setDeclining(true),
        }}
      />
      {issued && (
        <SignSheet
          {...props}
          issued={issued}
          askAgain={{...askForCode, label: t('signing.form.newCode')}}
          onClose={() => setIssued(undefined)}
        />
      )}
      <ReasonSheet
        visible={declining}
        title={t('signing.decline.title')}
        message={t('signing.decline.explanation')}
        action={t('signing.decline.title')}
        danger
        onSubmit={async reason => {
          await decline({id, version, reason}).unwrap();
          navigation.goBack();
        }}
        onClose={() => setDeclining(false)}
      />
    </>
  );
}
