import type {RequestPriority} from '@sanh/common/requests/models';
import type {RequestStatus} from '@sanh/common/requests/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components/display/StatusChip';
import {UnsentChip} from '../Shared/UnsentChip';
import {stepLooks} from './looks';

export type ShownStatus = RequestStatus | 'queued' | 'failed';

interface Props {
  status: ShownStatus;
  priority: RequestPriority;
}

const settled: readonly ShownStatus[] = ['resolved', 'closed', 'rejected'];

export function isPressing({status, priority}: Props): boolean {
  return priority === 'urgent' && !settled.includes(status);
}

export function RequestChips({status, priority}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {status === 'queued' || status === 'failed' ? (
        <UnsentChip failed={status === 'failed'} />
      ) : (
        <StatusChip
          label={t(`requests.status.${status}`)}
          tone={stepLooks[status].tone}
        />
      )}
      {isPressing({status, priority}) && (
        <StatusChip
          label={t('requests.priorities.urgent')}
          tone="danger"
          icon="alert-outline"
        />
      )}
    </>
  );
}
