import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Tappable} from '../controls/Tappable';
import {Glyph, type GlyphName} from '../display/Glyph';
import {Typography} from '../display/Typography';
import {space} from '../theme/tokens';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import type {Field} from './useField';

interface Props {
  field: Field;
  /** The labels of what is chosen. */
  text: string;
  placeholder?: string;
  icon?: GlyphName;
  disabled?: boolean;
  open: boolean;
  onOpen: () => void;
}

/** A field that shows a choice and opens the list that it came from. */
export function PickBox({
  field,
  text,
  placeholder,
  icon,
  disabled,
  open,
  onOpen,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {label, hint, error} = field.frame;
  return (
    <FieldFrame {...field.frame}>
      <Tappable
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={open}
        accessibilityHint={error ?? hint}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}>
        <FieldBox icon={icon} invalid={!!error} focused={open}>
          <Typography
            tone={text ? 'default' : 'muted'}
            numberOfLines={4}
            style={styles.text}>
            {text || (placeholder ?? t('general.choose'))}
          </Typography>
          <Glyph name="chevron-down" />
        </FieldBox>
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: space.md, fontSize: 16, lineHeight: 24},
});
