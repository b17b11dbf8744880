import type {Store} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {DetailLines} from '../../../Components/display/DetailLines';
import {StatusChip} from '../../../Components/display/StatusChip';
import {Typography} from '../../../Components/display/Typography';
import {Row} from '../../../Components/layout/Row';
import {space} from '../../../Components/theme/tokens';
import type {Guide} from '../../../Services/Directory/guide';
import {StatusLine} from '../parts/StatusLine';
import {StoreLogo} from '../parts/StoreLogo';
import {dotted, useWording} from '../parts/useWording';

interface Props {
  guide: Guide;
  store: Store;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Beneath the plan: the store whose pin is highlighted. */
export function PinnedStore({
  guide,
  store,
  onOpen,
  onDismiss,
}: Props): ReactElement {
  const {t} = useTranslation();
  const wording = useWording(guide);

  return (
    <>
      <Row align="flex-start">
        <StoreLogo guide={guide} store={store} size={44} />
        <View style={styles.words}>
          <Typography variant="heading" numberOfLines={2}>
            {store.name}
          </Typography>
          <DetailLines
            lines={[dotted(wording.floorsOf([store]), store.unitCode)]}
          />
          <StatusLine status={wording.status(guide.openStateOf(store))} />
          {store.pinX === null && (
            <StatusChip
              tone="warning"
              icon="map-marker-off-outline"
              label={t('search.plan.unpinned')}
            />
          )}
        </View>
        <HeaderAction
          icon="close"
          tone="muted"
          label={t('general.close')}
          onPress={onDismiss}
        />
      </Row>
      <ActionButton
        compact
        variant="secondary"
        label={t('search.plan.details')}
        onPress={onOpen}
      />
    </>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1, gap: space.xxs},
});
