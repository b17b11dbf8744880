import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Glyph, type GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import {brand, tileColors, type TileColor} from '../theme/palette';
import {space} from '../theme/tokens';
import {useEntrance} from '../theme/useEntrance';
import {Tappable} from './Tappable';

interface Props {
  title: string;
  icon: GlyphName;
  color: TileColor;
  onPress: () => void;
  figure?: string;
  caption?: string;
  /** Shares a Row with another half. */
  half?: boolean;
  /** Its place, from 0, in the order in which tiles animate in. */
  order?: number;
}

const STAGGER_MS = 70;

export function HomeTile({
  title,
  icon,
  color,
  onPress,
  figure,
  caption,
  half,
  order = 0,
}: Props): ReactElement {
  const entrance = useEntrance(space.xl, order * STAGGER_MS);
  const longestLargeFigure = half ? 7 : 17;
  return (
    <Animated.View style={[half && styles.half, entrance]}>
      <Tappable
        onPress={onPress}
        style={[styles.tile, {backgroundColor: tileColors[color]}]}>
        <View style={[styles.arch, half && styles.halfArch]} />
        <View style={[styles.head, !half && styles.wideHead]}>
          <Glyph name={icon} size={28} color={brand.white} />
          <Typography variant="strong" style={styles.text}>
            {title}
          </Typography>
        </View>
        <View>
          {!!figure && (
            <Typography
              variant={figure.length > longestLargeFigure ? 'title' : 'display'}
              style={styles.text}>
              {figure}
            </Typography>
          )}
          {!!caption && (
            <Typography variant="caption" numberOfLines={3} style={styles.text}>
              {caption}
            </Typography>
          )}
        </View>
      </Tappable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1, alignSelf: 'stretch'},
  tile: {
    flexGrow: 1,
    minHeight: 104,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.lg,
    borderRadius: 20,
    overflow: 'hidden',
  },
  arch: {
    position: 'absolute',
    right: 20,
    bottom: -80,
    width: 112,
    height: 184,
    borderRadius: 56,
    borderWidth: 20,
    borderColor: brand.white,
    opacity: 0.08,
  },
  halfArch: {right: -36, bottom: -96},
  head: {gap: space.sm},
  wideHead: {flexDirection: 'row', alignItems: 'center'},
  text: {flexShrink: 1, color: brand.white},
});
