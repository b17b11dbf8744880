import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../../Components/display/StatusChip';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {Spinner} from '../../../Components/feedback/Spinner';
import {ListCard} from '../../../Components/lists/ListCard';
import {useCenterStores} from '../../../Hooks/Directory/useCenterStores';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useHeaderAction} from '../../../Navigation/useHeaderAction';
import {SearchableList} from '../parts/SearchableList';

export function ManageStoresScreen({
  navigation,
  route,
}: ScreenProps<'ManageStores'>): ReactElement {
  const {centerId} = route.params;
  const {t} = useTranslation();
  const stores = useCenterStores(centerId);
  const sorted = useMemo(
    () => stores?.slice().sort((a, b) => compareVietnamese(a.name, b.name)),
    [stores],
  );
  const add = {
    label: t('directory.stores.add'),
    onPress: () => navigation.navigate('StoreEditor', {centerId}),
  };
  useHeaderAction({icon: 'plus', ...add});
  if (!sorted) return <Spinner />;

  return (
    <SearchableList
      items={sorted}
      textOf={({name, unitCode}) => `${name} ${unitCode}`}
      empty={
        <EmptyState
          icon="storefront-outline"
          title={t('directory.stores.none')}
          message={t('directory.stores.noneHint')}
          action={add}
        />
      }
      renderItem={({id, name, unitCode, isService, pinX}) => (
        <ListCard
          icon={isService ? 'information-outline' : 'storefront-outline'}
          title={name}
          lines={[unitCode]}
          chip={
            pinX === null && (
              <StatusChip tone="warning" label={t('directory.stores.noPin')} />
            )
          }
          onPress={() => navigation.navigate('StoreEditor', {centerId, id})}
        />
      )}
    />
  );
}
