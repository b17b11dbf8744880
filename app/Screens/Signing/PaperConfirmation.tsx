import type {Lease} from '@sanh/common/leases/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {useConfirm} from '../../Components/feedback/useConfirm';
import {ReasonSheet} from '../../Components/forms/ReasonSheet';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {
  useConfirmPaperLeaseMutation,
  useWithdrawLeaseMutation,
} from '../../Services/signingService';
import {ContractReader} from './ContractReader';

interface Props {
  lease: Lease;
}

export function PaperConfirmation({lease}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [confirmLease, {isLoading}] = useConfirmPaperLeaseMutation();
  const [withdraw] = useWithdrawLeaseMutation();
  const [returning, setReturning] = useState(false);
  const {id, version} = lease;

  async function accept(): Promise<void> {
    const agreed = await confirm({
      title: t('signing.paper.question'),
      message: t('signing.paper.explanation'),
      action: t('signing.paper.confirm'),
    });
    if (agreed) await attempt(() => confirmLease({id, version}).unwrap());
  }

  return (
    <>
      <ContractReader
        lease={lease}
        accept={{label: t('general.confirm'), busy: isLoading, onPress: accept}}
        refuse={{
          label: t('signing.paper.sendBack'),
          onPress: () => setReturning(true),
        }}
      />
      <ReasonSheet
        visible={returning}
        title={t('signing.paper.sendBack')}
        action={t('signing.paper.toDraft')}
        danger
        onSubmit={async reason => {
          await withdraw({id, version, reason}).unwrap();
          navigation.goBack();
        }}
        onClose={() => setReturning(false)}
      />
    </>
  );
}
