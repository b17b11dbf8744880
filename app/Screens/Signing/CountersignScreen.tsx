import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {FactRow} from '../../Components/display/FactRow';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {ListCard} from '../../Components/lists/ListCard';
import {PagedList} from '../../Components/lists/PagedList';
import {space} from '../../Components/theme/tokens';
import {useFormat} from '../../Locales/useFormat';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useLeasesInfiniteQuery} from '../../Services/leaseService';
import {periodOf, premisesOf} from '../Leases/leaseLabels';

export function CountersignScreen({
  navigation,
}: ScreenProps<'Countersign'>): ReactElement {
  const {t} = useTranslation();
  const {area, vnd} = useFormat();
  return (
    <PagedList
      query={useLeasesInfiniteQuery({view: 'awaiting_me'})}
      empty={
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('signing.queue.none')}
          message={t('signing.queue.noneHint')}
        />
      }
      renderItem={lease => (
        <ListCard
          title={lease.tenantName}
          lines={[premisesOf(lease), periodOf(lease)]}
          onPress={() => navigation.navigate('Sign', {id: lease.id})}>
          <View style={styles.terms}>
            <Divider />
            <FactRow
              label={t('leases.terms.areaM2')}
              value={area(lease.areaM2)}
            />
            <FactRow
              label={t('leases.terms.baseRentPerM2')}
              value={vnd(lease.baseRentPerM2)}
            />
            <FactRow
              label={t('signing.queue.monthlyRent')}
              value={vnd(lease.monthlyRent)}
            />
            <FactRow
              label={t('leases.terms.depositVnd')}
              value={vnd(lease.depositVnd)}
            />
          </View>
        </ListCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  terms: {gap: space.sm, marginTop: space.sm},
});
