import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Action} from '../controls/Action';
import {ActionButton} from '../controls/ActionButton';
import type {GlyphName} from '../display/Glyph';
import {GlyphBadge} from '../display/GlyphBadge';
import {Typography} from '../display/Typography';
import type {Tone} from '../theme/palette';
import {space} from '../theme/tokens';

interface Props {
  icon: GlyphName;
  title: string;
  /** What to do next, or when something will appear. */
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <GlyphBadge icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <Typography variant="heading" centered>
          {title}
        </Typography>
        {!!message && (
          <Typography tone="muted" centered>
            {message}
          </Typography>
        )}
      </View>
      {action && <ActionButton {...action} variant="secondary" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  words: {alignSelf: 'stretch', gap: space.xs},
});
