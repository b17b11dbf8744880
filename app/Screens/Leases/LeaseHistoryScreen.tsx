import type {HistoryEntry, LeaseAction} from '@sanh/common/leases/models';
import {formatDate} from '@sanh/common/rules/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GlyphName} from '../../Components/display/Glyph';
import {Typography} from '../../Components/display/Typography';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {ListCard} from '../../Components/lists/ListCard';
import {PagedList} from '../../Components/lists/PagedList';
import type {Tone} from '../../Components/theme/palette';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useLeaseHistoryInfiniteQuery} from '../../Services/leaseService';

const looks: Record<LeaseAction, [GlyphName, Tone]> = {
  'lease.created': ['file-plus-outline', 'neutral'],
  'lease.edited': ['pencil-outline', 'neutral'],
  'lease.attached': ['paperclip', 'neutral'],
  'lease.sent': ['send-outline', 'info'],
  'lease.viewed': ['eye-outline', 'info'],
  'lease.wrong_code': ['alert-outline', 'warning'],
  'lease.blocked': ['lock-outline', 'danger'],
  'lease.unblocked': ['lock-open-variant-outline', 'info'],
  'lease.signed': ['draw-pen', 'success'],
  'lease.countersigned': ['check-decagram-outline', 'success'],
  'lease.declined': ['close', 'danger'],
  'lease.withdrawn': ['undo-variant', 'warning'],
  'lease.paper_recorded': ['file-sign', 'info'],
  'lease.paper_confirmed': ['check-decagram-outline', 'success'],
  'lease.expiring': ['calendar-clock-outline', 'warning'],
  'lease.expired': ['calendar-remove-outline', 'neutral'],
  'lease.terminated': ['file-cancel-outline', 'danger'],
};

function EntryCard({entry}: {entry: HistoryEntry}): ReactElement {
  const {t} = useTranslation();
  const {dateTime} = useOperatorTime();
  const {action, actorName, at, changed, date, reason, signerName} = entry;
  const [icon, tone] = looks[action];
  const note =
    reason ?? changed?.map(term => t(`leases.terms.${term}`)).join(', ');
  return (
    <ListCard
      icon={icon}
      iconTone={tone}
      title={t(`leases.log.${action}`, {
        signerName,
        date: date && formatDate(date),
      })}
      lines={[actorName ?? t('leases.log.automatic'), dateTime(at)]}>
      {!!note && <Typography>{note}</Typography>}
    </ListCard>
  );
}

export function LeaseHistoryScreen({
  route,
}: ScreenProps<'LeaseHistory'>): ReactElement {
  const {t} = useTranslation();
  return (
    <PagedList
      query={useLeaseHistoryInfiniteQuery(route.params)}
      renderItem={entry => <EntryCard entry={entry} />}
      empty={<EmptyState icon="history" title={t('leases.log.none')} />}
    />
  );
}
