import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Action} from '../controls/Action';
import {radius} from '../theme/tokens';

interface Props {
  text: string;
  action?: Action;
  onDismiss: () => void;
}

const BELOW_HEADER = 60;

/** Shown at the top, where no keyboard, tab bar or pinned button is. */
export function Toast({text, action, onDismiss}: Props): ReactElement {
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        action ? styles.tappable : styles.inert,
      ]}>
      <Snackbar
        visible
        role="status"
        duration={action ? 8_000 : 4_500}
        action={
          action && {label: action.label, onPress: () => action.onPress()}
        }
        onDismiss={onDismiss}
        wrapperStyle={[styles.place, {top}]}
        style={styles.toast}>
        {text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  tappable: {pointerEvents: 'box-none'},
  inert: {pointerEvents: 'none'},
  place: {bottom: 'auto'},
  toast: {borderRadius: radius.md},
});
