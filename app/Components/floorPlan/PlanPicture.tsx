import {useMemo, type ReactElement} from 'react';
import {Animated, Image, PixelRatio, StyleSheet} from 'react-native';
import {Path, Rect, Svg} from 'react-native-svg';
import {brand} from '../theme/palette';
import {PLAN_MIDDLE, type Size} from './geometry';
import {following, type AnimatedCamera} from './useCamera';

interface Props {
  uri?: string | null;
  size: Size;
  plan: Size;
  camera: AnimatedCamera;
}

const GRID_CELLS = 12;

function gridPath({width, height}: Size): string {
  const step = Math.max(width, height) / GRID_CELLS;
  return Array.from(
    {length: GRID_CELLS},
    (_, line) => `M${line * step} 0V${height}M0 ${line * step}H${width}`,
  ).join('');
}

/** Laid out at the image's own resolution and scaled down, so it is sharp when enlarged. */
export function PlanPicture({uri, size, plan, camera}: Props): ReactElement {
  const width = size.width / PixelRatio.get();
  const height = size.height / PixelRatio.get();
  const transform = useMemo(
    () => [
      ...following(camera, plan, PLAN_MIDDLE),
      {scale: Animated.multiply<number>(camera.zoom, plan.width / width)},
    ],
    [camera, plan, width],
  );

  return (
    <Animated.View
      style={[
        styles.picture,
        {width, height, left: -width / 2, top: -height / 2, transform},
      ]}>
      {uri ? (
        <Image source={{uri}} resizeMode="stretch" style={{width, height}} />
      ) : (
        <Svg
          width={width}
          height={height}
          viewBox={`0 0 ${size.width} ${size.height}`}>
          <Path
            d={gridPath(size)}
            stroke={brand.indigo}
            strokeOpacity={0.12}
            strokeWidth={3}
          />
          <Rect
            width={size.width}
            height={size.height}
            fill="none"
            stroke={brand.indigo}
            strokeOpacity={0.4}
            strokeWidth={12}
          />
        </Svg>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    backgroundColor: brand.white,
    pointerEvents: 'none',
  },
});
