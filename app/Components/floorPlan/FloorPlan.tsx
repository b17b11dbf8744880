import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {usePalette} from '../theme/palette';
import {stageFor, type Size} from './geometry';
import {PlanScene, type PlanContent} from './PlanScene';

interface Props extends PlanContent {
  style?: StyleProp<ViewStyle>;
}

/** A plan to pinch and pan, which fills its parent. A new `key` opens it afresh. */
export function FloorPlan({style, ...content}: Props): ReactElement {
  const {field} = usePalette();
  const [frame, setFrame] = useState<Size>();
  const {width, height} = content.size;
  const stage = useMemo(
    () => frame && stageFor(frame, {width, height}),
    [frame, width, height],
  );

  function measure(room: Size): void {
    // A screen that is covered by another may be measured as empty.
    const isNew = room.width !== frame?.width || room.height !== frame.height;
    if (room.width > 0 && isNew) setFrame(room);
  }

  // Android delivers no gestures inside a modal unless it has a root of its own.
  return (
    <GestureHandlerRootView
      onLayout={event => measure(event.nativeEvent.layout)}
      style={[styles.frame, {backgroundColor: field}, style]}>
      {stage && (
        <PlanScene key={content.highlightedId} {...content} stage={stage} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: 200, overflow: 'hidden'},
});
