import type {Account} from '@sanh/common/accounts/accountEndpoints';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TappableRow} from '../../Components/controls/TappableRow';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {useConfirm} from '../../Components/feedback/useConfirm';
import {ReasonSheet} from '../../Components/forms/ReasonSheet';
import {Panel} from '../../Components/layout/Panel';
import {useOnline} from '../../Hooks/useOnline';
import {
  useDisableAccountMutation,
  useEnableAccountMutation,
  useResetSecondFactorMutation,
  useUnlockAccountMutation,
} from '../../Services/accountService';

interface Props {
  account: Account;
}

export function AccountActions({
  account: {id, displayName: name, email, status, mfaEnabled},
}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [unlock, unlocking] = useUnlockAccountMutation();
  const [enable, enabling] = useEnableAccountMutation();
  const [disable, disabling] = useDisableAccountMutation();
  const [resetSecondFactor] = useResetSecondFactorMutation();
  const [resetting, setResetting] = useState(false);
  const unavailable =
    !online ||
    [unlocking, enabling, disabling].some(({isLoading}) => isLoading);

  async function askToDisable(): Promise<void> {
    const agreed = await confirm({
      title: t('accounts.disable.title'),
      message: t('accounts.disable.message', {name}),
      action: t('accounts.disable.action'),
      danger: true,
    });
    if (agreed) {
      await attempt(() => disable({id}).unwrap(), t('accounts.disable.done'));
    }
  }

  return (
    <>
      <Panel divided>
        {status === 'locked' && (
          <TappableRow
            icon="lock-open-variant-outline"
            label={t('accounts.unlock.action')}
            disabled={unavailable}
            onPress={() =>
              attempt(() => unlock({id}).unwrap(), t('accounts.unlock.done'))
            }
          />
        )}
        {mfaEnabled && status !== 'disabled' && (
          <TappableRow
            icon="cellphone-key"
            label={t('accounts.reset.action')}
            hint={t('accounts.reset.hint')}
            disabled={unavailable}
            onPress={() => setResetting(true)}
          />
        )}
        {status === 'disabled' ? (
          <TappableRow
            icon="account-check-outline"
            label={t('accounts.enable.action')}
            disabled={unavailable}
            onPress={() =>
              attempt(() => enable({id}).unwrap(), t('accounts.enable.done'))
            }
          />
        ) : (
          <TappableRow
            icon="account-cancel-outline"
            tone="danger"
            label={t('accounts.disable.action')}
            disabled={unavailable}
            onPress={askToDisable}
          />
        )}
      </Panel>
      <ReasonSheet
        danger
        visible={resetting}
        title={t('accounts.reset.action')}
        message={t('accounts.reset.message', {name, email})}
        action={t('accounts.reset.confirm')}
        onSubmit={reason => resetSecondFactor({id, reason}).unwrap()}
        onClose={() => setResetting(false)}
      />
    </>
  );
}
