import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {
  aim,
  PLAN_MIDDLE,
  type Camera,
  type Point,
  type Size,
  type Stage,
} from './geometry';

export type AnimatedCamera = Record<keyof Camera, Animated.Value>;

export interface CameraControl {
  animated: AnimatedCamera;
  /** As of the last time that the camera came to rest. */
  zoom: number;
  current: () => Camera;
  /** Moves the picture without rendering anything again. */
  move: (to: (camera: Camera) => Camera) => void;
  rest: () => void;
}

const OPENING_ZOOM = 2;

/** Opens on `spot`, or on the whole plan, and again whenever the stage changes. */
export function useCamera(
  stage: Stage,
  spot: Point | undefined,
): CameraControl {
  const [opening] = useState({
    spot: spot ?? PLAN_MIDDLE,
    zoom: spot ? OPENING_ZOOM : 1,
  });
  const [zoom, setZoom] = useState(opening.zoom);
  const camera = useRef(aim(stage, opening.spot, opening.zoom));
  const [animated] = useState(() => ({
    x: new Animated.Value(camera.current.x),
    y: new Animated.Value(camera.current.y),
    zoom: new Animated.Value(camera.current.zoom),
  }));

  const move = useCallback<CameraControl['move']>(
    to => {
      camera.current = to(camera.current);
      animated.x.setValue(camera.current.x);
      animated.y.setValue(camera.current.y);
      animated.zoom.setValue(camera.current.zoom);
    },
    [animated],
  );

  useLayoutEffect(() => {
    move(() => aim(stage, opening.spot, opening.zoom));
    setZoom(opening.zoom);
  }, [move, stage, opening]);

  return {
    animated,
    zoom,
    current: () => camera.current,
    move,
    rest: () => setZoom(camera.current.zoom),
  };
}

type Offset = Animated.AnimatedAddition<number>;

/** The transform that carries a view from the frame's corner to a spot of the plan. */
export function following(
  camera: AnimatedCamera,
  plan: Size,
  {x, y}: Point,
): [{translateX: Offset}, {translateY: Offset}] {
  return [
    {
      translateX: Animated.add(
        camera.x,
        Animated.multiply(camera.zoom, x * plan.width),
      ),
    },
    {
      translateY: Animated.add(
        camera.y,
        Animated.multiply(camera.zoom, y * plan.height),
      ),
    },
  ];
}
