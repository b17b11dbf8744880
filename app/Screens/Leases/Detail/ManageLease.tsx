import {leaseEndpoints} from '@sanh/common/leases/endpoints';
import type {Lease} from '@sanh/common/leases/models';
import {runningStatuses} from '@sanh/common/leases/status';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {ReasonSheet} from '../../../Components/forms/ReasonSheet';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {useOnline} from '../../../Hooks/useOnline';
import {useMayCall, useUser} from '../../../Hooks/useSession';
import {
  useUnblockSignerMutation,
  useWithdrawLeaseMutation,
} from '../../../Services/signingService';
import {PaperSheet} from '../Drafting/PaperSheet';
import {TerminateSheet} from './TerminateSheet';
import {useRenew} from './useRenew';

interface Props {
  lease: Lease;
}

const icons = {
  paper: 'file-sign',
  unblock: 'lock-open-variant-outline',
  withdraw: 'undo-variant',
  terminate: 'file-cancel-outline',
} as const;

type Task = keyof typeof icons;

/** What management can do to a lease in its present status. */
export function ManageLease({lease}: Props): ReactElement | null {
  const {t} = useTranslation();
  const online = useOnline();
  const user = useUser();
  const manages = useMayCall(leaseEndpoints.update);
  const renew = useRenew(lease);
  const [withdraw] = useWithdrawLeaseMutation();
  const [unblock] = useUnblockSignerMutation();
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);

  const {id, version, status, signatures} = lease;
  const tasks: Task[] = [];
  if (status === 'draft') tasks.push('paper');
  if (
    signatures.some(
      ({blocked, voided, signerUserId}) =>
        blocked && !voided && signerUserId !== user.id,
    )
  ) {
    tasks.push('unblock');
  }
  if (status === 'pending_signature') tasks.push('withdraw');
  if (runningStatuses.includes(status)) tasks.push('terminate');
  if (!manages || (!renew && tasks.length === 0)) return null;

  return (
    <Section title={t('leases.detail.manage')}>
      <Panel divided>
        {renew && <LinkRow {...renew} icon="autorenew" />}
        {tasks.map(name => (
          <LinkRow
            key={name}
            icon={icons[name]}
            label={t(`leases.${name}.title`)}
            tone={name === 'terminate' ? 'danger' : undefined}
            disabled={!online}
            onPress={() => setTask(name)}
          />
        ))}
      </Panel>
      {task === 'paper' && <PaperSheet lease={lease} onClose={close} />}
      {task === 'terminate' && <TerminateSheet lease={lease} onClose={close} />}
      {(task === 'withdraw' || task === 'unblock') && (
        <ReasonSheet
          visible
          title={t(`leases.${task}.title`)}
          message={t(`leases.${task}.explanation`)}
          action={t(`leases.${task}.confirm`)}
          danger={task === 'withdraw'}
          onSubmit={reason =>
            ({withdraw, unblock})[task]({id, version, reason}).unwrap()
          }
          onClose={close}
        />
      )}
    </Section>
  );
}
