import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../../Components/controls/FilterChip';
import {Section} from '../../../Components/layout/Section';
import {Shelf} from '../../../Components/layout/Shelf';
import {useCategoryOptions} from '../../../Hooks/Directory/useCategories';
import type {Guide} from '../../../Services/Directory/guide';
import {categoryIcon} from '../parts/categoryIcon';
import type {Filters} from './useFilters';

interface Props {
  guide: Guide;
  filters: Filters;
  /** Absent for the main categories. */
  parentId?: string;
}

/** The category filter has the rest. */
const MOST_CATEGORIES = 20;

/** The categories one step down, to browse into. */
export function CategoryShelf({guide, filters, parentId}: Props): ReactNode {
  const {t} = useTranslation();
  const options = useCategoryOptions();
  if (options.length === 0) return null;

  const parent = options.find(({value}) => value === parentId);
  const below = options
    .filter(({value}) => guide.category(value)?.parentId === (parentId ?? null))
    .slice(0, MOST_CATEGORIES);
  return (
    <Section title={parent?.label ?? t('search.categories')}>
      {below.length > 0 && (
        <Shelf>
          {below.map(({value: categoryId, label}) => (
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
      )}
    </Section>
  );
}
