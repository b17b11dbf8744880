import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {ActionButton} from '../controls/ActionButton';
import {Typography} from '../display/Typography';
import {usePalette} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import type {Question} from './overlays';

interface Props {
  question: Question;
  onAnswer: (agreed: boolean) => void;
}

export function ConfirmDialog({question, onAnswer}: Props): ReactElement {
  const {t} = useTranslation();
  const {surface} = usePalette();
  const {title, message, action, cancel, danger} = question;
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('general.close')}
      style={styles.margins}
      contentContainerStyle={[styles.dialog, {backgroundColor: surface}]}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        contentContainerStyle={styles.content}>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        {!!message && <Typography tone="muted">{message}</Typography>}
        <View style={styles.answers}>
          <ActionButton
            variant={danger ? 'danger' : 'primary'}
            label={action}
            onPress={() => onAnswer(true)}
          />
          <ActionButton
            variant="quiet"
            label={cancel ?? t('general.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  margins: {padding: space.xl},
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: radius.xl,
  },
  content: {gap: space.sm, padding: space.xl, paddingBottom: space.md},
  answers: {gap: space.xs, paddingTop: space.md},
});
