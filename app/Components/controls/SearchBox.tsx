import {textLimits} from '@sanh/common/rules/limits';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {Glyph} from '../display/Glyph';
import {usePalette} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import {ActionButton} from './ActionButton';
import {BareInput} from './BareInput';
import {HeaderAction} from './HeaderAction';

interface Props {
  value: string;
  onChange: (text: string) => void;
  /** Also its label for screen readers. */
  placeholder?: string;
  onSubmit?: () => void;
  /** Called after Cancel has emptied the box and put the keyboard away. */
  onCancel?: () => void;
  autoFocus?: boolean;
}

export function SearchBox({
  value,
  onChange,
  placeholder,
  onSubmit,
  onCancel,
  autoFocus,
}: Props): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const label = placeholder ?? t('general.search');
  const borderColor = focused ? palette.primary : palette.hairline;

  function clear(): void {
    onChange('');
    input.current?.focus();
  }

  function cancel(): void {
    onChange('');
    input.current?.blur();
    onCancel?.();
  }

  return (
    <View style={styles.row}>
      <View
        style={[styles.box, {backgroundColor: palette.surface, borderColor}]}>
        <Glyph name="magnify" tone={focused ? 'primary' : 'muted'} />
        <BareInput
          ref={input}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={textLimits.query}
        />
        {value !== '' && (
          <HeaderAction
            icon="close-circle"
            tone="muted"
            label={t('general.clearSearch')}
            onPress={clear}
          />
        )}
      </View>
      {value !== '' && (
        <ActionButton
          variant="quiet"
          label={t('general.cancel')}
          onPress={cancel}
          style={styles.cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  cancel: {paddingRight: space.xs},
});
