import {formatCount} from '@sanh/common/rules/format';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../display/Typography';
import {usePalette} from '../theme/palette';
import {radius, space, TARGET} from '../theme/tokens';
import type {Option} from './Option';
import {Tappable} from './Tappable';

interface Props<Value extends string> {
  /** A `count` above zero is shown beside the label. */
  options: readonly (Option<Value> & {count?: number})[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SubTabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const raised = {backgroundColor: palette.surface, boxShadow: palette.shadow};
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: palette.hairline}]}>
      {options.map(({value: own, label, count = 0}) => (
        <Tappable
          key={own}
          role="tab"
          aria-selected={own === value}
          onPress={() => onChange(own)}
          style={styles.target}>
          <View style={[styles.tab, own === value && raised]}>
            <Typography
              variant="strong"
              tone={own === value ? 'primary' : 'muted'}
              centered
              style={styles.label}>
              {label}
            </Typography>
            {count > 0 && (
              <View style={[styles.count, {backgroundColor: palette.primary}]}>
                <Typography
                  variant="micro"
                  centered
                  style={{color: palette.onPrimary}}>
                  {formatCount(count)}
                </Typography>
              </View>
            )}
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.md},
  target: {flexGrow: 1, flexShrink: 1, minHeight: TARGET, padding: space.xs},
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  label: {flexShrink: 1, fontSize: 13},
  count: {minWidth: 18, paddingHorizontal: space.xs, borderRadius: radius.pill},
});
