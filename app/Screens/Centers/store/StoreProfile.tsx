import {storeSchedule} from '@sanh/common/directory/hours';
import type {Center, Store} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {DetailLines} from '../../../Components/display/DetailLines';
import {Typography} from '../../../Components/display/Typography';
import {Page} from '../../../Components/layout/Page';
import {Panel} from '../../../Components/layout/Panel';
import {Row} from '../../../Components/layout/Row';
import {Section} from '../../../Components/layout/Section';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import type {Guide} from '../../../Services/Directory/guide';
import {HoursSection} from '../parts/HoursSection';
import {StoreLogo} from '../parts/StoreLogo';
import {Today} from '../parts/Today';
import {dotted, useWording} from '../parts/useWording';

interface Props {
  guide: Guide;
  center: Center;
  store: Store;
}

/** Goes back to a screen that is already open, so that the stack does not grow. */
const REUSE = {pop: true};

export function StoreProfile({guide, center, store}: Props): ReactElement {
  const {centerId, floorId, unitCode, name} = store;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const wording = useWording(guide);
  const schedule = storeSchedule(center, store);

  return (
    <Page>
      <Panel>
        <Row>
          <StoreLogo guide={guide} store={store} size={60} />
          <View style={styles.words}>
            <Typography role="heading" variant="title" selectable>
              {name}
            </Typography>
            <DetailLines
              lines={[dotted(...store.categoryIds.map(wording.category))]}
            />
          </View>
        </Row>
        {!!store.description && (
          <Typography selectable>{store.description}</Typography>
        )}
        <Today guide={guide} schedule={schedule} />
      </Panel>
      <Section title={t('search.detail.location')}>
        <Panel divided>
          <LinkRow
            icon="map-marker-radius-outline"
            label={dotted(
              wording.floorsOf([store]),
              t('search.detail.unit', {code: unitCode}),
            )}
            hint={t(
              store.pinX === null ? 'search.plan.unpinned' : 'search.plan.show',
            )}
            onPress={() =>
              navigation.navigate(
                'FloorPlan',
                {centerId, floorId, store: {unitCode, name}},
                REUSE,
              )
            }
          />
          <LinkRow
            icon="office-building-outline"
            label={center.name}
            hint={center.address}
            onPress={() =>
              navigation.navigate('CenterDetail', {id: centerId}, REUSE)
            }
          />
        </Panel>
      </Section>
      <HoursSection guide={guide} schedule={schedule} />
    </Page>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1},
});
