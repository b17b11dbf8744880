import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChipBar} from '../../../Components/controls/ChipBar';
import {Callout} from '../../../Components/feedback/Callout';
import {FloorPlan} from '../../../Components/floorPlan/FloorPlan';
import {pinsOf} from '../../../Components/floorPlan/pinsOf';
import {Page} from '../../../Components/layout/Page';
import {space} from '../../../Components/theme/tokens';
import {useCenterStores} from '../../../Hooks/Directory/useCenterStores';
import {useGuide} from '../../../Hooks/Directory/useGuide';
import {usePlanImage} from '../../../Hooks/Directory/usePlanImage';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {Gone} from '../parts/Gone';
import {Unavailable} from '../parts/Unavailable';
import {useTitle} from '../parts/useTitle';
import {FloorList} from './FloorList';
import {PinnedStore} from './PinnedStore';

export function FloorPlanScreen({
  route,
  navigation,
}: ScreenProps<'FloorPlan'>): ReactElement {
  const {centerId, floorId, store: wanted} = route.params;
  const {t} = useTranslation();
  const guide = useGuide();
  const center = guide?.center(centerId);
  const floor = center?.floors.find(({id}) => id === floorId);
  const image = usePlanImage(floor?.planImageUrl ?? null);
  const all = useCenterStores(centerId);
  const stores = useMemo(
    () => all?.filter(store => store.floorId === floorId),
    [all, floorId],
  );
  const pins = useMemo(() => pinsOf(stores ?? []), [stores]);
  useTitle(center?.name);

  if (!guide || !stores) return <Unavailable />;
  if (!center || !floor) return <Gone />;

  const chosen = stores.find(
    ({unitCode, name}) => unitCode === wanted?.unitCode && name === wanted.name,
  );
  const open = (id: string): void =>
    navigation.navigate('StoreDetail', {centerId, id});
  return (
    <Page
      scroll={false}
      footer={
        chosen ? (
          <PinnedStore
            guide={guide}
            store={chosen}
            onOpen={() => open(chosen.id)}
            onDismiss={() => navigation.setParams({store: undefined})}
          />
        ) : (
          <FloorList
            guide={guide}
            floor={floor}
            stores={stores}
            onPick={({unitCode, name}) =>
              navigation.setParams({store: {unitCode, name}})
            }
          />
        )
      }>
      <View style={styles.head}>
        <ChipBar
          label={t('search.filters.floor')}
          options={center.floors.map(({id, label}) => ({value: id, label}))}
          value={floorId}
          onChange={id => navigation.setParams({floorId: id})}
        />
        {image.unavailable && (
          <Callout
            icon="image-off-outline"
            message={t('search.plan.unavailable')}
          />
        )}
      </View>
      <FloorPlan
        key={floorId}
        size={floor}
        imageUri={image.uri}
        pins={pins}
        highlightedId={chosen?.id}
        onPinPress={open}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  head: {gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs},
});
