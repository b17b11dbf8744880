import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../Components/theme/palette';
import {useServices} from '../../Hooks/useServices';

interface Props {
  children: ReactNode;
}

/** Sees every touch in the app, and takes none of them. */
export function TouchWatcher({children}: Props): ReactElement {
  const services = useServices();
  const palette = usePalette();

  function noteTouch(): boolean {
    services.session?.touch();
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={noteTouch}
      style={[styles.app, {backgroundColor: palette.background}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
