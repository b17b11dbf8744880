import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {HeaderAction} from '../controls/HeaderAction';
import {space} from '../theme/tokens';
import {useRaised} from '../theme/useRaised';
import {arrangePins, type PlanPin} from './arrangePins';
import {MAX_ZOOM, zoomBy, type Point, type Size, type Stage} from './geometry';
import {PinMarker} from './PinMarker';
import {PlanPicture} from './PlanPicture';
import {useCamera} from './useCamera';
import {usePlanGestures} from './usePlanGestures';

export interface PlanContent {
  /** Without one, the pins stand on a blank plan. */
  imageUri?: string | null;
  /** Of the image, in pixels. A floor will do. */
  size: Size;
  /** Their `x` and `y` run from 0 to 1. */
  pins: readonly PlanPin[];
  /** The plan opens on this pin. */
  highlightedId?: string;
  onPinPress?: (id: string) => void;
  /** Makes a tap on the plan choose a spot. */
  onPlace?: (spot: Point) => void;
}

interface Props extends PlanContent {
  stage: Stage;
}

const ZOOM_STEP = 2;

export function PlanScene({
  stage,
  imageUri,
  size,
  pins,
  highlightedId,
  onPinPress,
  onPlace,
}: Props): ReactElement {
  const {t} = useTranslation();
  const camera = useCamera(
    stage,
    pins.find(pin => pin.id === highlightedId),
  );
  const {gesture, justDragged} = usePlanGestures(stage, camera, onPlace);
  const {plan} = stage;
  const {zoom} = camera;
  const arranged = useMemo(
    () =>
      arrangePins(
        pins,
        {width: plan.width * zoom, height: plan.height * zoom},
        highlightedId,
      ),
    [pins, plan, zoom, highlightedId],
  );

  function step(factor: number): void {
    camera.move(from => zoomBy(stage, from, factor));
    camera.rest();
  }

  function press(id: string): void {
    if (!justDragged()) onPinPress?.(id);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          role="group"
          aria-label={t('directory.plan.label')}
          collapsable={false}
          style={styles.scene}>
          <PlanPicture
            uri={imageUri}
            size={size}
            plan={plan}
            camera={camera.animated}
          />
          {arranged.map(marker => (
            <PinMarker
              key={marker.pin.id}
              {...marker}
              plan={plan}
              camera={camera.animated}
              highlighted={marker.pin.id === highlightedId}
              onPress={onPinPress && press}
            />
          ))}
        </View>
      </GestureDetector>
      <View style={[useRaised(), styles.buttons]}>
        <HeaderAction
          icon="minus"
          label={t('directory.plan.zoomOut')}
          disabled={zoom <= 1}
          onPress={() => step(1 / ZOOM_STEP)}
        />
        <HeaderAction
          icon="plus"
          label={t('directory.plan.zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => step(ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {flex: 1},
  buttons: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
  },
});
