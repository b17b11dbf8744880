import {useRef} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {clamp, panBy, spotAt, zoomBy, type Point, type Stage} from './geometry';
import type {CameraControl} from './useCamera';

interface PlanGestures {
  gesture: ComposedGesture;
  /** A pin travels with the finger that drags it, so the release looks like a press. */
  justDragged: () => boolean;
}

const RELEASE_MILLISECONDS = 150;

export function usePlanGestures(
  stage: Stage,
  camera: CameraControl,
  onPlace?: (spot: Point) => void,
): PlanGestures {
  const releasedAt = useRef(0);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) =>
      camera.move(from => panBy(stage, from, {x: changeX, y: changeY})),
    onDeactivate: () => {
      releasedAt.current = Date.now();
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) =>
      camera.move(from =>
        zoomBy(stage, from, scaleChange, {x: focalX, y: focalY}),
      ),
    onDeactivate: camera.rest,
  });
  const tap = useTapGesture({
    enabled: !!onPlace,
    maxDistance: 10,
    onActivate: point => {
      const {x, y} = spotAt(stage, camera.current(), point);
      if (x === clamp(x, 0, 1) && y === clamp(y, 0, 1)) {
        onPlace?.({x: Number(x.toFixed(4)), y: Number(y.toFixed(4))});
      }
    },
  });

  return {
    gesture: useCompetingGestures(useSimultaneousGestures(pan, pinch), tap),
    justDragged: () => Date.now() - releasedAt.current < RELEASE_MILLISECONDS,
  };
}
