import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {Typography} from '../../../Components/display/Typography';
import {usePageMargins} from '../../../Components/layout/usePageMargins';
import {space} from '../../../Components/theme/tokens';
import type {Whereabouts} from '../../../Hooks/Directory/useWhereabouts';
import {useServices} from '../../../Hooks/useServices';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {
  locationsOf,
  search,
  type SearchHit,
  type StoreLocation,
} from '../../../Search';
import type {Guide} from '../../../Services/Directory/guide';
import {useWording} from '../parts/useWording';
import {describeHit} from './describeHit';
import {LocationsSheet} from './LocationsSheet';
import {NoResults} from './NoResults';
import {ResultRow} from './ResultRow';
import type {Filters} from './useFilters';

interface Props {
  guide: Guide;
  filters: Filters;
  whereabouts?: Whereabouts;
  text: string;
}

const USUAL_ROW_HEIGHT = 92;
const MORE_ROWS = 30;

export const Results = memo(function Results({
  guide,
  filters,
  whereabouts,
  text,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {habits} = useServices();
  const navigation = useAppNavigation();
  const margins = usePageMargins();
  const wording = useWording(guide);
  const screenful = Math.floor(useWindowDimensions().height / USUAL_ROW_HEIGHT);
  const list = useRef<FlatList<SearchHit>>(null);
  const question = JSON.stringify([text, filters]);
  const [scrolled, setScrolled] = useState({question, limit: screenful});
  const limit = scrolled.question === question ? scrolled.limit : screenful;
  const {hits, correction} = useMemo(
    () => search(guide.index, text, limit, filters.forSearch),
    [guide, text, limit, filters],
  );
  const [chainName, setChainName] = useState<string>();
  const chain = hits.find(({name}) => name === chainName);

  const latestText = useRef(text);
  useEffect(() => {
    latestText.current = correction?.text ?? text;
  });
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [question],
  );

  const describe = useCallback(
    (hit: SearchHit) => describeHit(hit, guide, filters, wording),
    [guide, filters, wording],
  );
  const showOnPlan = useCallback(
    ({centerId, floorId, unitCode, name}: StoreLocation) =>
      navigation.navigate('FloorPlan', {
        centerId,
        floorId,
        store: {unitCode, name},
      }),
    [navigation],
  );
  const open = useCallback(
    (hit: SearchHit) => {
      Keyboard.dismiss();
      habits.noteSearch(latestText.current);
      const [first, second] = locationsOf(guide.index, hit, filters.forSearch);
      if (first && !second) showOnPlan(first);
      else setChainName(hit.name);
    },
    [guide, filters, habits, showOnPlan],
  );

  if (hits.length === 0)
    return <NoResults guide={guide} filters={filters} text={text} />;
  return (
    <>
      <FlatList
        ref={list}
        aria-label={t('search.results')}
        data={hits}
        keyExtractor={(_, place) => String(place)}
        renderItem={({item}) => (
          <ResultRow hit={item} describe={describe} onPress={open} />
        )}
        ListHeaderComponent={
          correction && (
            <Typography aria-live="polite" tone="muted">
              {t('search.corrected')}{' '}
              <Typography variant="strong">{correction.text}</Typography>
            </Typography>
          )
        }
        onEndReached={() =>
          hits.length === limit &&
          setScrolled({question, limit: limit + MORE_ROWS})
        }
        onEndReachedThreshold={0.3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[margins, styles.rows]}
      />
      {chain && (
        <LocationsSheet
          guide={guide}
          name={chain.name}
          locations={locationsOf(guide.index, chain, filters.forSearch)}
          whereabouts={whereabouts}
          onPick={showOnPlan}
          onClose={() => setChainName(undefined)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  rows: {gap: space.sm, paddingTop: space.xs},
});
