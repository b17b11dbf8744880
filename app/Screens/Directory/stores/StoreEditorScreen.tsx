import {skipToken} from '@reduxjs/toolkit/query';
import type {Center} from '@sanh/common/directory/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {Loaded} from '../../../Components/feedback/Loaded';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useStoreQuery} from '../../../Services/directoryService';
import {FloorSheet} from '../centers/FloorSheet';
import {WithCenter} from '../parts/WithCenter';
import {StoreForm} from './StoreForm';

export function StoreEditorScreen({
  route,
}: ScreenProps<'StoreEditor'>): ReactElement {
  const {centerId, id} = route.params;
  const {t} = useTranslation();
  // The saved directory does not say who the tenant is.
  const query = useStoreQuery(id ? {id} : skipToken);
  const [addingFloor, setAddingFloor] = useState(false);

  function editor(center: Center): ReactElement {
    if (id) {
      return (
        <Loaded query={query}>
          {store => <StoreForm center={center} store={store} />}
        </Loaded>
      );
    }
    if (center.floors.length > 0) return <StoreForm center={center} />;
    return (
      <EmptyState
        icon="layers-outline"
        title={t('directory.stores.needsFloor')}
        message={t('directory.floors.none')}
        action={{
          label: t('directory.floors.add'),
          onPress: () => setAddingFloor(true),
        }}
      />
    );
  }

  return (
    <>
      <WithCenter id={centerId}>{editor}</WithCenter>
      {addingFloor && (
        <FloorSheet centerId={centerId} onClose={() => setAddingFloor(false)} />
      )}
    </>
  );
}
