import type {Unit} from '@sanh/common/directory/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Typography} from '../../../Components/display/Typography';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {Page} from '../../../Components/layout/Page';
import {Panel} from '../../../Components/layout/Panel';
import {Row} from '../../../Components/layout/Row';
import {PagedList} from '../../../Components/lists/PagedList';
import {space} from '../../../Components/theme/tokens';
import {useCenterStores} from '../../../Hooks/Directory/useCenterStores';
import {useOnline} from '../../../Hooks/useOnline';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useHeaderAction} from '../../../Navigation/useHeaderAction';
import {
  useRemoveUnitMutation,
  useUnitsInfiniteQuery,
} from '../../../Services/directoryService';
import {useRemoval} from '../parts/useRemoval';
import {UnitSheet} from './UnitSheet';

export function ManageUnitsScreen({
  navigation,
  route,
}: ScreenProps<'ManageUnits'>): ReactElement {
  const {centerId} = route.params;
  const {t} = useTranslation();
  const online = useOnline();
  const stores = useCenterStores(centerId);
  const query = useUnitsInfiniteQuery({centerId});
  const [remove] = useRemoveUnitMutation();
  const askAndRemove = useRemoval();
  const [adding, setAdding] = useState(false);
  const add = {label: t('directory.units.add'), onPress: () => setAdding(true)};
  useHeaderAction({icon: 'plus', ...add});

  const pages = query.currentData?.pages.map(page => ({
    ...page,
    items: page.items.map(unit => ({...unit, id: unit.code})),
  }));

  function card({code, storeId}: Unit): ReactElement {
    return (
      <Panel divided>
        {storeId ? (
          <LinkRow
            label={code}
            hint={stores?.find(({id}) => id === storeId)?.name}
            onPress={() =>
              navigation.navigate('StoreEditor', {centerId, id: storeId})
            }
          />
        ) : (
          <Row>
            <View style={styles.text}>
              <Typography>{code}</Typography>
              <Typography variant="caption" tone="muted">
                {t('directory.units.vacant')}
              </Typography>
            </View>
            <HeaderAction
              icon="trash-can-outline"
              tone="danger"
              label={t('directory.units.remove', {code})}
              disabled={!online}
              onPress={() =>
                askAndRemove({
                  name: code,
                  remove: () => remove({centerId, code}).unwrap(),
                })
              }
            />
          </Row>
        )}
      </Panel>
    );
  }

  return (
    <Page scroll={false}>
      <PagedList
        query={{...query, currentData: pages && {pages}}}
        renderItem={card}
        header={
          <Typography tone="muted">{t('directory.units.hint')}</Typography>
        }
        empty={
          <EmptyState
            icon="view-grid-outline"
            title={t('directory.units.none')}
            action={add}
          />
        }
      />
      {adding && (
        <UnitSheet centerId={centerId} onClose={() => setAdding(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: space.sm},
});
