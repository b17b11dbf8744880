import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useManagesCenter} from '../../../Hooks/Directory/useCenters';
import {useGuide} from '../../../Hooks/Directory/useGuide';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useHeaderAction} from '../../../Navigation/useHeaderAction';
import {Finder} from '../finder/Finder';
import {Gone} from '../parts/Gone';
import {Unavailable} from '../parts/Unavailable';
import {useTitle} from '../parts/useTitle';
import {CenterOverview} from './CenterOverview';

export function CenterDetailScreen({
  route,
  navigation,
}: ScreenProps<'CenterDetail'>): ReactElement {
  const {id} = route.params;
  const {t} = useTranslation();
  const guide = useGuide();
  const center = guide?.center(id);
  useTitle(center?.name);
  useHeaderAction(
    {
      icon: 'pencil-outline',
      label: t('search.detail.editCenter'),
      onPress: () => navigation.navigate('ManageCenter', {id}),
    },
    useManagesCenter(id),
  );

  if (!guide) return <Unavailable />;
  return center ? (
    <Finder guide={guide} centerId={id} Landing={CenterOverview} />
  ) : (
    <Gone />
  );
}
