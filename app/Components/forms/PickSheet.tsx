import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {ActionButton} from '../controls/ActionButton';
import type {Option, OptionValue} from '../controls/Option';
import {SearchBox} from '../controls/SearchBox';
import {TappableRow} from '../controls/TappableRow';
import {Glyph} from '../display/Glyph';
import {EmptyState} from '../feedback/EmptyState';
import {FailureState} from '../feedback/FailureState';
import type {QueryStatus} from '../feedback/Loaded';
import {NoMatches} from '../feedback/NoMatches';
import {Spinner} from '../feedback/Spinner';
import {Sheet} from '../layout/Sheet';
import {hasEveryWord} from '../lists/hasEveryWord';
import {space} from '../theme/tokens';

export interface OptionSource<Value extends OptionValue> {
  options: readonly Option<Value>[];
  /** The query that the options come from, to show it loading or failing. */
  query?: QueryStatus;
  /** The caller does the searching, and gives the matches as `options`. */
  onSearch?: (text: string) => void;
  /** What to do when there is nothing to choose from. */
  emptyHint?: string;
}

interface Props<Value extends OptionValue> extends OptionSource<Value> {
  visible: boolean;
  title: string;
  selected: readonly unknown[];
  /** Stays open after a pick, which toggles. */
  multiple?: boolean;
  onPick: (value: Value) => void;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 7;

const marks = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

function matching<Value extends OptionValue>(
  options: readonly Option<Value>[],
  search: string,
): readonly Option<Value>[] {
  return options.filter(({label, detail = ''}) =>
    hasEveryWord(`${label} ${detail}`, search),
  );
}

export function PickSheet<Value extends OptionValue>({
  visible,
  title,
  options,
  query,
  onSearch,
  emptyHint,
  selected,
  multiple,
  onPick,
  onClose,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const searchable = !!onSearch || options.length > MOST_WITHOUT_SEARCH;
  const role = multiple ? 'checkbox' : 'radio';
  const matches = useMemo(
    () => (onSearch || !search ? options : matching(options, search)),
    [options, onSearch, search],
  );

  function changeSearch(text: string): void {
    setSearch(text);
    onSearch?.(text);
  }

  function close(): void {
    if (search) changeSearch('');
    onClose();
  }

  function withoutMatches(): ReactElement {
    if (query?.isFetching) return <Spinner />;
    if (query?.error) {
      return <FailureState error={query.error} onRetry={query.refetch} />;
    }
    return search ? (
      <NoMatches />
    ) : (
      <EmptyState
        icon="format-list-bulleted"
        title={t('general.nothingToChoose')}
        message={emptyHint}
      />
    );
  }

  function row({value, label, detail, icon}: Option<Value>): ReactElement {
    const checked = selected.includes(value);
    return (
      <TappableRow
        role={role}
        label={label}
        hint={detail}
        icon={icon}
        checked={checked}
        onPress={() => {
          onPick(value);
          if (!multiple) close();
        }}>
        <Glyph
          name={marks[role][checked ? 'on' : 'off']}
          tone={checked ? 'primary' : 'muted'}
        />
      </TappableRow>
    );
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={close}
      scroll={false}
      tall={searchable}
      footer={
        multiple && <ActionButton label={t('general.done')} onPress={close} />
      }>
      {searchable && (
        <View style={styles.margins}>
          <SearchBox value={search} onChange={changeSearch} />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => row(item)}
        ItemSeparatorComponent={Rule}
        ListEmptyComponent={withoutMatches()}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.margins}
      />
    </Sheet>
  );
}

function Rule(): ReactElement {
  return <Divider />;
}

const styles = StyleSheet.create({
  margins: {paddingHorizontal: space.lg, paddingBottom: space.sm},
});
