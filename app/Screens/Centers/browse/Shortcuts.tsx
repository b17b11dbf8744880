import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FilterChip} from '../../../Components/controls/FilterChip';
import {Tappable} from '../../../Components/controls/Tappable';
import {GlyphBadge} from '../../../Components/display/GlyphBadge';
import {Typography} from '../../../Components/display/Typography';
import {Section} from '../../../Components/layout/Section';
import {Shelf} from '../../../Components/layout/Shelf';
import {space} from '../../../Components/theme/tokens';
import {useObserved} from '../../../Hooks/Directory/useObserved';
import {useServices} from '../../../Hooks/useServices';
import {useFormat} from '../../../Locales/useFormat';
import {CategoryShelf} from '../finder/CategoryShelf';
import type {LandingProps} from '../finder/Finder';
import {categoryIcon} from '../parts/categoryIcon';

const MOST_SERVICES = 10;

/** The searches that take one tap: recent ones, services and main categories. */
export function Shortcuts({
  guide,
  filters,
  onSearch,
}: LandingProps): ReactElement {
  const {t} = useTranslation();
  const {pick} = useFormat();
  const {habits} = useServices();
  const recent = useObserved(habits.searches);
  const services = guide.services.slice(0, MOST_SERVICES);

  return (
    <>
      {recent.length > 0 && (
        <Section
          title={t('search.recent')}
          action={{
            label: t('search.clearRecent'),
            onPress: () => habits.searches.set([]),
          }}>
          <Shelf>
            {recent.map(text => (
              <FilterChip
                key={text}
                role="link"
                icon="history"
                label={text}
                selected={false}
                onPress={() => onSearch(text)}
              />
            ))}
          </Shelf>
        </Section>
      )}
      {services.length > 0 && (
        <Section title={t('search.services')}>
          <Shelf>
            {services.map(service => (
              <Tappable
                key={service.id}
                onPress={() => filters.choose({categoryId: service.id})}
                style={styles.service}>
                <GlyphBadge icon={categoryIcon(guide, service.id)} size={48} />
                <Typography variant="micro" centered numberOfLines={2}>
                  {pick(service, 'name')}
                </Typography>
              </Tappable>
            ))}
          </Shelf>
        </Section>
      )}
      <CategoryShelf guide={guide} filters={filters} />
    </>
  );
}

const styles = StyleSheet.create({
  service: {width: 72, alignItems: 'center', gap: space.xs},
});
