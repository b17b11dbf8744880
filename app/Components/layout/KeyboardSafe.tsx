import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

interface Props {
  children: ReactNode;
}

/**
 * Fills its parent and shrinks to stay above the keyboard, on Android too,
 * where an edge-to-edge window is not resized. It measures how far down the
 * screen it starts, since headers and banners vary in height.
 */
export function KeyboardSafe({children}: Props): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);

  function measureTop(): void {
    frame.current?.measure((_x, _y, _width, _height, _left, pageY) =>
      setTop(pageY),
    );
  }

  return (
    <View ref={frame} onLayout={measureTop} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
