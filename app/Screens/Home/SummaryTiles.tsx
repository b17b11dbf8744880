import type {NavigatorScreenParams} from '@react-navigation/native';
import type {HomeSummary} from '@sanh/common/dashboard/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HomeTile} from '../../Components/controls/HomeTile';
import {Row} from '../../Components/layout/Row';
import {space} from '../../Components/theme/tokens';
import {useUser} from '../../Hooks/useSession';
import type {TabRoutes} from '../../Navigation/routes';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {countText} from './countText';
import {FeeTile} from './FeeTile';

interface Props {
  /** The tiles lead on even while this is loading or has failed. */
  summary?: HomeSummary;
}

export function SummaryTiles({summary}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {role} = useUser();
  const awaiting = summary?.awaitingMySignature;

  function openTab(tab: NavigatorScreenParams<TabRoutes>): void {
    navigation.navigate('Tabs', tab);
  }

  function openContracts(): void {
    const status = summary?.unsignedContracts ? 'pending_signature' : undefined;
    if (role === 'executive' && awaiting) navigation.navigate('Countersign');
    else openTab({screen: 'Leases', params: {status}});
  }

  return (
    <View style={styles.tiles}>
      {role === 'stakeholder' ? (
        <HomeTile
          title={t('home.findStore')}
          caption={t('home.findStoreHint')}
          icon="store-search-outline"
          color="indigo"
          onPress={() => openTab({screen: 'Centers'})}
        />
      ) : (
        <>
          <FeeTile summary={summary} />
          <Row>
            <HomeTile
              half
              order={1}
              title={t('home.unsignedContracts')}
              figure={countText(summary?.unsignedContracts)}
              caption={
                awaiting
                  ? t('home.awaitingYou', {shown: countText(awaiting)})
                  : t('home.outForSignature')
              }
              icon="file-sign"
              color="teal"
              onPress={openContracts}
            />
            <HomeTile
              half
              order={2}
              title={t('home.openRequests')}
              figure={countText(summary?.openRequests)}
              caption={t('home.notYetResolved')}
              icon="wrench-outline"
              color="amber"
              onPress={() =>
                openTab({screen: 'Requests', params: {filter: 'open'}})
              }
            />
          </Row>
        </>
      )}
      <HomeTile
        order={3}
        title={t('home.unreadNotices')}
        figure={countText(summary?.unreadNotices)}
        icon="bullhorn-outline"
        color="blue"
        onPress={() => openTab({screen: 'Inbox', params: {folder: 'notices'}})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {gap: space.md},
});
