import type {LeaseSummary} from '@sanh/common/leases/models';
import type {LeaseStatus} from '@sanh/common/leases/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components/display/StatusChip';
import type {Tone} from '../../Components/theme/palette';

interface Props {
  lease: LeaseSummary;
}

export const leaseTones: Record<LeaseStatus, Tone> = {
  draft: 'neutral',
  pending_signature: 'info',
  active: 'success',
  expiring: 'warning',
  expired: 'neutral',
  terminated: 'danger',
};

export function LeaseChips({lease: {status, awaitsMe}}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <StatusChip
        label={t(`leases.status.${status}`)}
        tone={leaseTones[status]}
      />
      {awaitsMe && (
        <StatusChip
          icon="draw-pen"
          label={t('leases.yourTurn')}
          tone="primary"
        />
      )}
    </>
  );
}
