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
import {useCategoryOptions} from '../../../Hooks/Directory/useCategories';
import {useObserved} from '../../../Hooks/Directory/useObserved';
import {useServices} from '../../../Hooks/useServices';
import {useFormat} from '../../../Locales/useFormat';
import type {LandingProps} from '../finder/Finder';
import {categoryIcon} from '../parts/categoryIcon';

const MOST_SERVICES = 10;
const MOST_CATEGORIES = 16;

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
  const categories = useCategoryOptions()
    .filter(({value}) => !guide.category(value)?.parentId)
    .slice(0, MOST_CATEGORIES);

  return (
    <>
      {recent.length > 0 && (
        <Section
          title={t('search.recent')}
          action={{
            label: t('general.clear'),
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
                <Typography variant="label" centered numberOfLines={2}>
                  {pick(service, 'name')}
                </Typography>
              </Tappable>
            ))}
          </Shelf>
        </Section>
      )}
      {categories.length > 0 && (
        <Section title={t('search.categories')}>
          <Shelf>
            {categories.map(({value: categoryId, label}) => (
              <FilterChip
                key={categoryId}
                role="link"
                icon={categoryIcon(guide, categoryId)}
                label={label}
                selected={false}
                onPress={() => filters.choose({categoryId})}
              />
            ))}
          </Shelf>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  service: {minWidth: 64, maxWidth: 84, alignItems: 'center', gap: space.xs},
});
