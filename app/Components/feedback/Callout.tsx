import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Action} from '../controls/Action';
import {ActionButton} from '../controls/ActionButton';
import {Glyph, type GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import {usePalette, type Tone} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: GlyphName;
  action?: Action;
}

const icons: Record<Tone, GlyphName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Callout({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: Props): ReactElement {
  const {wash} = usePalette().tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.callout, {backgroundColor: wash}]}>
      <Glyph name={icon ?? icons[tone]} tone={tone} />
      <View style={styles.words}>
        {!!title && (
          <Typography variant="strong" tone={tone}>
            {title}
          </Typography>
        )}
        <Typography style={styles.message}>{message}</Typography>
        {action && (
          <ActionButton {...action} variant="quiet" style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  words: {flex: 1},
  message: {fontSize: 14},
  action: {
    alignSelf: 'flex-start',
    marginLeft: -space.lg,
    marginBottom: -space.md,
  },
});
