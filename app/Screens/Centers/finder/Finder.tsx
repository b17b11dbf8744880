import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchBox} from '../../../Components/controls/SearchBox';
import {Page} from '../../../Components/layout/Page';
import {usePageMargins} from '../../../Components/layout/usePageMargins';
import {space} from '../../../Components/theme/tokens';
import type {Whereabouts} from '../../../Hooks/Directory/useWhereabouts';
import {useServices} from '../../../Hooks/useServices';
import type {Guide} from '../../../Services/Directory/guide';
import {FilterBar} from './FilterBar';
import {Results} from './Results';
import {useFilters, type Filters} from './useFilters';

export interface LandingProps {
  guide: Guide;
  filters: Filters;
  /** The screen's own center, whichever one a search may be visiting. */
  centerId?: string;
  /** Absent on a center's own screen. */
  whereabouts?: Whereabouts;
  onSearch: (text: string) => void;
}

interface Props extends Omit<LandingProps, 'filters' | 'onSearch'> {
  /** Without it, the center is fixed. */
  onCenterChange?: (centerId?: string) => void;
  /** Shown until something is typed or filtered. Memoise it. */
  Landing: ComponentType<LandingProps>;
}

/** The search box, its filters and its results. */
export function Finder({
  Landing,
  onCenterChange,
  ...setting
}: Props): ReactElement {
  const {guide, centerId, whereabouts} = setting;
  const filters = useFilters(guide, centerId, onCenterChange);
  const {t} = useTranslation();
  const services = useServices();
  const margins = usePageMargins();
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const searching = text !== '' || filters.narrowed;

  useEffect(() => {
    if (!searching) filters.endVisit?.();
  }, [searching, filters]);

  function type(next: string): void {
    // The keyboard's touches never reach the app.
    services.session?.touch();
    setTyped(next);
  }

  return (
    <Page scroll={false}>
      <View style={[margins, styles.head]}>
        <SearchBox
          value={typed}
          placeholder={t(
            filters.chooseCenter
              ? 'search.placeholder'
              : 'search.placeholderWithin',
          )}
          onChange={type}
          onSubmit={() => services.habits.noteSearch(text)}
          onCancel={filters.clear}
        />
        <FilterBar guide={guide} filters={filters} />
      </View>
      <View style={styles.body}>
        {/* It keeps its place and its size, so that it is back at once. */}
        <View
          aria-hidden={searching}
          style={[StyleSheet.absoluteFill, searching && styles.hidden]}>
          <Landing {...setting} filters={filters} onSearch={setTyped} />
        </View>
        {searching && (
          <Results
            guide={guide}
            filters={filters}
            whereabouts={whereabouts}
            text={text}
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  head: {gap: space.xs, paddingTop: space.md, paddingBottom: 0},
  body: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
