import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tappable} from '../../../Components/controls/Tappable';
import {Glyph} from '../../../Components/display/Glyph';
import {GlyphBadge} from '../../../Components/display/GlyphBadge';
import {Typography} from '../../../Components/display/Typography';
import {space} from '../../../Components/theme/tokens';
import {useRaised} from '../../../Components/theme/useRaised';
import {highlight, type SearchHit} from '../../../Search';
import {StatusLine} from '../parts/StatusLine';
import type {HitDescription} from './describeHit';
import {Highlighted} from './Highlighted';

interface Props {
  hit: SearchHit;
  describe: (hit: SearchHit) => HitDescription | undefined;
  onPress: (hit: SearchHit) => void;
}

// Of a row that stays, a keystroke redraws only the name.
const chevron = <Glyph name="chevron-right" />;
const Badge = memo(GlyphBadge);
const Details = memo(function Details({
  center,
  facts,
  matchedFacts,
  status,
}: HitDescription): ReactNode {
  return (
    <>
      {!!center && (
        <Typography variant="caption" numberOfLines={1}>
          {center}
        </Typography>
      )}
      {!!facts && (
        <Typography variant="caption" tone="muted" numberOfLines={1}>
          <Highlighted text={facts} spans={matchedFacts} />
        </Typography>
      )}
      <StatusLine status={status} />
    </>
  );
});

export const ResultRow = memo(function ResultRow({
  hit,
  describe,
  onPress,
}: Props): ReactNode {
  const raised = useRaised();
  const description = describe(hit);
  if (!description) return null;

  return (
    <Tappable onPress={() => onPress(hit)} style={[raised, styles.card]}>
      <Badge icon={description.icon} />
      <View style={styles.words}>
        <Typography variant="strong" numberOfLines={3}>
          <Highlighted text={hit.name} spans={highlight(hit)} />
        </Typography>
        <Details {...description} />
      </View>
      {chevron}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingRight: space.sm,
  },
  words: {flex: 1, marginLeft: space.md},
});
