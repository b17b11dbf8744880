import type {Challenge} from '@sanh/common/accounts/signInEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../Components/display/Typography';
import {CodeField} from '../../Components/forms/CodeField';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {Sheet} from '../../Components/layout/Sheet';
import {toFailure} from '../../Models/Failure';
import {useAppDispatch} from '../../Redux/hooks';
import {beginSession} from '../../Redux/sessionThunks';
import {useGiveCodeMutation} from '../../Services/signInService';
import {SentCode} from './SentCode';
import {useCodeForm} from './useCodeForm';

interface Props {
  challenge: Challenge;
  onRenew: () => Promise<Challenge>;
  onClose: () => void;
}

export function CodeSheet({challenge, onRenew, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useCodeForm();
  const [giveCode] = useGiveCodeMutation();

  async function signIn({code}: {code: string}): Promise<void> {
    const session = await giveCode({challengeId: challenge.challengeId, code})
      .unwrap()
      .catch(async (error: unknown) => {
        // An authenticator's code is still fresh when only the challenge has run out.
        const renewable =
          challenge.method === 'totp' &&
          toFailure(error).code === 'code_expired';
        if (!renewable) throw error;
        const {challengeId} = await onRenew();
        return giveCode({challengeId, code}).unwrap();
      });
    await dispatch(beginSession(session));
  }

  return (
    <Sheet
      visible
      title={t('signIn.code.title')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('general.confirm')}
          onSubmit={signIn}
        />
      }>
      <Typography tone="muted">
        {t(`signIn.code.prompts.${challenge.method}`)}
      </Typography>
      <SentCode issued={challenge} onRenew={onRenew}>
        <CodeField
          form={form}
          name="code"
          label={t('signIn.code.label')}
          autoFocus
          onSubmitEditing={form.submit(signIn)}
        />
      </SentCode>
    </Sheet>
  );
}
