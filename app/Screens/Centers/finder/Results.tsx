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
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {usePageMargins} from '../../../Components/layout/usePageMargins';
import {space} from '../../../Components/theme/tokens';
import type {Whereabouts} from '../../../Hooks/Directory/useWhereabouts';
import {useServices} from '../../../Hooks/useServices';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {locationsOf, type SearchHit, type StoreLocation} from '../../../Search';
import type {Guide} from '../../../Services/Directory/guide';
import {useWording} from '../parts/useWording';
import {CategoryShelf} from './CategoryShelf';
import {CorrectionNote} from './CorrectionNote';
import {createDescriber} from './describeHit';
import {LocationsSheet} from './LocationsSheet';
import {NoResults} from './NoResults';
import {ResultRow} from './ResultRow';
import type {Filters} from './useFilters';
import {usePagedSearch} from './usePagedSearch';

interface Props {
  guide: Guide;
  filters: Filters;
  whereabouts?: Whereabouts;
  text: string;
}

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
  const list = useRef<FlatList<SearchHit>>(null);
  const {hits, correction, question, screenful, loadMore} = usePagedSearch(
    guide,
    filters,
    text,
  );
  const [chainName, setChainName] = useState<string>();
  const chain = hits.find(({name}) => name === chainName);

  // In a ref, so that the rows' handler outlasts a keystroke.
  const latestText = useRef(text);
  useEffect(() => {
    latestText.current = correction?.text ?? text;
  });
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [question]);

  const describe = useMemo(
    () => createDescriber(guide, filters, wording),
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

  const heading =
    !text && filters.categoryId ? (
      <CategoryShelf
        guide={guide}
        filters={filters}
        parentId={filters.categoryId}
      />
    ) : (
      correction && <CorrectionNote text={correction.text} />
    );

  if (hits.length === 0) {
    return <NoResults guide={guide} filters={filters} text={text} />;
  }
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
        ListHeaderComponent={heading}
        initialNumToRender={screenful}
        onScroll={({nativeEvent}) =>
          (hasScrolled.current = nativeEvent.contentOffset.y > 0)
        }
        onScrollBeginDrag={() => Keyboard.dismiss()}
        onEndReached={loadMore}
        onEndReachedThreshold={0.2}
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
