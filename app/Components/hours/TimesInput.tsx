import type {Times} from '@sanh/common/directory/hours';
import {parseTime} from '@sanh/common/rules/typedInput';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BareInput} from '../controls/BareInput';
import {Typography} from '../display/Typography';
import {FieldBox} from '../forms/FieldBox';
import {DIGITS_AND_SEPARATORS} from '../forms/keyboards';
import {Row} from '../layout/Row';

interface Props {
  /** The day or days, for screen readers. */
  label: string;
  times: Times;
  /** Marks the boxes that hold no time. */
  checked: boolean;
  onChange: (times: Times) => void;
}

const ENDS = ['open', 'close'] as const;

export function TimesInput({
  label,
  times,
  checked,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [focused, setFocused] = useState<keyof Times>();

  function leave(end: keyof Times): void {
    const time = parseTime(times[end]);
    if (time.ok && time.value !== times[end]) {
      onChange({...times, [end]: time.value});
    }
    setFocused(undefined);
  }

  return (
    <Row gap="sm">
      {ENDS.map(end => (
        <View key={end} style={styles.half}>
          <FieldBox
            focused={focused === end}
            invalid={checked && !parseTime(times[end]).ok}>
            <Typography variant="label" tone="muted">
              {t(`directory.hours.${end}`)}
            </Typography>
            <BareInput
              aria-label={`${label}, ${t(`directory.hours.${end}`)}`}
              placeholder={t('general.timePattern')}
              keyboardType={DIGITS_AND_SEPARATORS}
              autoCorrect={false}
              value={times[end]}
              onChangeText={text => onChange({...times, [end]: text})}
              onFocus={() => setFocused(end)}
              onBlur={() => leave(end)}
            />
          </FieldBox>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
