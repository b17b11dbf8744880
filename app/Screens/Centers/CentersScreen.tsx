import {centerEndpoints} from '@sanh/common/directory/editingEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {useGuide} from '../../Hooks/Directory/useGuide';
import {useObserved} from '../../Hooks/Directory/useObserved';
import {useWhereabouts} from '../../Hooks/Directory/useWhereabouts';
import {useServices} from '../../Hooks/useServices';
import {useMayCall} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useHeaderAction} from '../../Navigation/useHeaderAction';
import {Browse} from './browse/Browse';
import {Finder} from './finder/Finder';
import {Unavailable} from './parts/Unavailable';

export function CentersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {habits} = useServices();
  const centerId = useObserved(habits.centerId);
  const whereabouts = useWhereabouts();
  const guide = useGuide(whereabouts.position);
  const mayManage = useMayCall(centerEndpoints.create);
  const manage = {
    icon: 'store-edit-outline',
    label: t('directory.title'),
    onPress: () => navigation.navigate('ManageDirectory'),
  } as const;
  useHeaderAction(manage, mayManage);

  if (!guide) return <Unavailable />;
  if (guide.centers.length === 0) {
    return (
      <EmptyState
        icon="office-building-outline"
        title={t('search.empty.title')}
        message={t(
          mayManage ? 'search.empty.forManagers' : 'search.empty.message',
        )}
        action={mayManage ? manage : undefined}
      />
    );
  }
  return (
    <Finder
      guide={guide}
      centerId={centerId}
      onCenterChange={habits.centerId.set}
      whereabouts={whereabouts}
      Landing={Browse}
    />
  );
}
