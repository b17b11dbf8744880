import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {FilterChip} from '../../../Components/controls/FilterChip';
import {Tappable} from '../../../Components/controls/Tappable';
import {DetailLines} from '../../../Components/display/DetailLines';
import {Glyph} from '../../../Components/display/Glyph';
import {Typography} from '../../../Components/display/Typography';
import {Sheet} from '../../../Components/layout/Sheet';
import {usePalette} from '../../../Components/theme/palette';
import {space} from '../../../Components/theme/tokens';
import type {Whereabouts} from '../../../Hooks/Directory/useWhereabouts';
import type {StoreLocation} from '../../../Search';
import type {Guide} from '../../../Services/Directory/guide';
import {LocationProblem} from '../parts/LocationProblem';
import {StatusLine} from '../parts/StatusLine';
import {dotted, useWording} from '../parts/useWording';

interface Props {
  guide: Guide;
  name: string;
  locations: StoreLocation[];
  whereabouts?: Whereabouts;
  onPick: (location: StoreLocation) => void;
  onClose: () => void;
}

/** A chain's stores. It steps aside for the plan, and is there again on return. */
export function LocationsSheet({
  guide,
  name,
  locations,
  whereabouts,
  onPick,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {hairline} = usePalette();
  const wording = useWording(guide);
  const focused = useIsFocused();
  const inOneCenter = locations.every(
    ({centerId}) => centerId === locations[0]?.centerId,
  );

  function row(location: StoreLocation): ReactElement {
    const center = guide.center(location.centerId)?.name;
    const spot = dotted(wording.floorsOf([location]), location.unitCode);
    return (
      <Tappable
        onPress={() => onPick(location)}
        style={[styles.row, {borderColor: hairline}]}>
        <View style={styles.words}>
          <Typography variant="strong">
            {inOneCenter ? spot : center}
          </Typography>
          <DetailLines lines={[inOneCenter ? center : spot]} />
          <StatusLine status={wording.status(guide.openStateOf(location))} />
        </View>
        <DetailLines lines={[wording.distanceTo(location.centerId)]} />
        <Glyph name="chevron-right" />
      </Tappable>
    );
  }

  const sorting = whereabouts && !inOneCenter && (
    <View style={styles.sorting}>
      <FilterChip
        icon="crosshairs-gps"
        label={t('search.location.nearestFirst')}
        selected={!!whereabouts.position}
        disabled={whereabouts.locating}
        onPress={whereabouts.position ? whereabouts.forget : whereabouts.locate}
      />
      <LocationProblem problem={whereabouts.problem} />
    </View>
  );

  return (
    <Sheet visible={focused} title={name} scroll={false} onClose={onClose}>
      <FlatList
        data={[...locations].sort(guide.byCenter)}
        renderItem={({item}) => row(item)}
        ListHeaderComponent={sorting || undefined}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  sorting: {gap: space.xs, paddingBottom: space.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
  words: {flex: 1},
});
