import {useEffect, type ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Action} from '../controls/Action';
import {Tappable} from '../controls/Tappable';
import {Typography} from '../display/Typography';
import {usePalette} from '../theme/palette';
import {radius, space, TARGET} from '../theme/tokens';
import {useEntrance} from '../theme/useEntrance';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  text: string;
  action?: Action;
  onDismiss: () => void;
}

const BELOW_HEADER = 68;

/** Shown at the top, where no keyboard, tab bar or pinned button is. */
export function Toast({text, action, onDismiss}: Props): ReactElement {
  const palette = usePalette();
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  const entrance = useEntrance(-space.sm);
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(onDismiss, action ? 8_000 : 4_500);
    return () => clearTimeout(timer);
  }, [action, onDismiss]);

  return (
    <Animated.View
      role="status"
      aria-live="polite"
      style={[
        styles.toast,
        !action && styles.inert,
        {top, backgroundColor: palette.text},
        entrance,
      ]}>
      <Typography style={[styles.text, {color: palette.surface}]}>
        {text}
      </Typography>
      {action && (
        <Tappable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}>
          <Typography
            variant="strong"
            style={{color: palette.tones.primary.wash}}>
            {action.label}
          </Typography>
        </Tappable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
  },
  inert: {pointerEvents: 'none'},
  text: {flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md},
  action: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
});
