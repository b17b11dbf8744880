import type {ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../display/Typography';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {space} from '../theme/tokens';

interface Props {
  ref?: Ref<View>;
  label?: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  children: ReactNode;
}

/** A small label over a control, with its error or hint beneath. */
export function FieldFrame({
  ref,
  label,
  hint,
  optional,
  error,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(error);
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {!!label && (
        <View style={styles.head}>
          <Typography variant="label" style={styles.label}>
            {label}
          </Typography>
          {optional && (
            <Typography variant="caption" tone="muted">
              {t('general.optional')}
            </Typography>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <View aria-live="polite">
          <Typography role="alert" variant="label" tone="danger">
            {error}
          </Typography>
        </View>
      )}
      {!error && !!hint && (
        <Typography variant="caption" tone="muted">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: {maxWidth: '100%'},
});
