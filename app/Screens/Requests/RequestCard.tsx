import type {RequestSummary} from '@sanh/common/requests/models';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../Components/lists/ListCard';
import {useRecentTime} from '../../Hooks/useRecentTime';
import {useUser} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import type {RequestContent} from '../../Services/Outbox/entry';
import {categoryIcons} from './looks';
import {isPressing, RequestChips, type ShownStatus} from './RequestChips';

/** What the outbox knows of a request, with whatever the server has added. */
type Shown = Omit<RequestContent, 'kind'> &
  Partial<Omit<RequestSummary, 'status'>> & {
    status: ShownStatus;
    createdAt: string;
  };

interface Props {
  request: Shown;
  children?: ReactNode;
}

export function RequestCard({request, children}: Props): ReactElement {
  const {id, category, assigneeName: name} = request;
  const {t} = useTranslation();
  const {brief} = useRecentTime();
  const navigation = useAppNavigation();
  const manages = useUser().role !== 'tenant';

  return (
    <ListCard
      title={request.description}
      icon={categoryIcons[category]}
      iconTone={isPressing(request) ? 'danger' : 'primary'}
      lines={[
        manages && request.tenantName,
        [request.unitCode, request.centerName].filter(Boolean).join(' · '),
        `${t(`requests.categories.${category}`)} · ${brief(request.createdAt)}`,
        manages && name && t('requests.assignedTo', {name}),
      ]}
      chip={<RequestChips {...request} />}
      onPress={
        id ? () => navigation.navigate('RequestDetail', {id}) : undefined
      }>
      {children}
    </ListCard>
  );
}
