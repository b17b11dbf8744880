import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useManagesCenter} from '../../../Hooks/Directory/useCenters';
import {useCenterStores} from '../../../Hooks/Directory/useCenterStores';
import {useGuide} from '../../../Hooks/Directory/useGuide';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useHeaderAction} from '../../../Navigation/useHeaderAction';
import {Gone} from '../parts/Gone';
import {Unavailable} from '../parts/Unavailable';
import {useTitle} from '../parts/useTitle';
import {StoreProfile} from './StoreProfile';

export function StoreDetailScreen({
  route,
  navigation,
}: ScreenProps<'StoreDetail'>): ReactElement {
  const {centerId, id} = route.params;
  const {t} = useTranslation();
  const guide = useGuide();
  const center = guide?.center(centerId);
  const stores = useCenterStores(centerId);
  const store = stores?.find(candidate => candidate.id === id);
  useTitle(t(store?.isService ? 'search.service' : 'search.store'));
  useHeaderAction(
    {
      icon: 'pencil-outline',
      label: t('search.detail.editStore'),
      onPress: () => navigation.navigate('StoreEditor', {centerId, id}),
    },
    useManagesCenter(centerId) && !!store,
  );

  if (!guide || !stores) return <Unavailable />;
  if (!center || !store) return <Gone />;
  return <StoreProfile guide={guide} center={center} store={store} />;
}
