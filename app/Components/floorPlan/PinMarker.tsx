import {useMemo, type ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Circle, Path, Rect, Svg} from 'react-native-svg';
import {Tappable} from '../controls/Tappable';
import {Typography} from '../display/Typography';
import {brand, tileColors} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import {LABEL, MARK, type ArrangedPin} from './arrangePins';
import type {Size} from './geometry';
import {following, type AnimatedCamera} from './useCamera';

interface Props extends ArrangedPin {
  camera: AnimatedCamera;
  plan: Size;
  highlighted: boolean;
  onPress?: (id: string) => void;
}

/** Its tip is at the middle of its bottom edge. */
const DROP = {width: 32, height: 42};
const DROP_PATH = 'M16 41C11 32 2 25 2 16a14 14 0 0 1 28 0c0 9-9 16-14 25z';

// A plan is a light picture in dark mode too, so these colours do not follow the theme.
const OUTLINE = {stroke: brand.white, strokeWidth: 2};

/** Given a second line, a long first word would be split instead of cut short. */
function linesFor(label: string): number {
  return /^\S{1,9}\s/.test(label) ? 2 : 1;
}

export function PinMarker({
  pin,
  target,
  showsLabel,
  camera,
  plan,
  highlighted,
  onPress,
}: Props): ReactElement {
  const {x, y} = pin;
  const transform = useMemo(
    () => following(camera, plan, {x, y}),
    [camera, plan, x, y],
  );
  const color = pin.isService ? tileColors.teal : tileColors.indigo;

  return (
    <Animated.View
      style={[styles.marker, highlighted && styles.onTop, {transform}]}>
      <View aria-hidden={!!onPress} style={styles.drawing}>
        {highlighted ? (
          <Svg {...DROP} style={styles.drop}>
            <Path d={DROP_PATH} fill={tileColors.rose} {...OUTLINE} />
            <Circle cx={16} cy={16} r={5} fill={brand.white} />
          </Svg>
        ) : (
          <Svg width={MARK} height={MARK}>
            <Rect
              x={1}
              y={1}
              width={MARK - 2}
              height={MARK - 2}
              rx={pin.isService ? 4 : MARK / 2}
              fill={color}
              {...OUTLINE}
            />
          </Svg>
        )}
        {showsLabel && (
          <View style={styles.caption}>
            <Typography
              variant="micro"
              centered
              numberOfLines={linesFor(pin.label)}
              allowFontScaling={false}
              style={[styles.label, highlighted && styles.highlightedLabel]}>
              {pin.label}
            </Typography>
          </View>
        )}
      </View>
      {onPress && (
        <Tappable
          aria-label={pin.label}
          aria-selected={highlighted}
          onPress={() => onPress(pin.id)}
          style={{
            width: target,
            height: highlighted ? 2 * DROP.height : target,
          }}>
          {({pressed}) => pressed && <View style={styles.pressed} />}
        </Tappable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -LABEL.width / 2,
    top: -DROP.height,
    width: LABEL.width,
    height: 2 * DROP.height,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  onTop: {zIndex: 1},
  drawing: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  drop: {marginBottom: DROP.height},
  caption: {
    position: 'absolute',
    top: DROP.height + MARK / 2,
    width: '100%',
    alignItems: 'center',
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    fontSize: 11,
    lineHeight: LABEL.height / 2,
    borderRadius: radius.sm,
    overflow: 'hidden',
    color: tileColors.slate,
    backgroundColor: `${brand.white}E6`,
  },
  highlightedLabel: {color: brand.white, backgroundColor: tileColors.rose},
  pressed: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: `${brand.indigo}55`,
  },
});
