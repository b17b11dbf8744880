import type {Category} from '@sanh/common/directory/models';
import {excerpt} from '@sanh/common/rules/text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../Components/feedback/EmptyState';
import {ListCard} from '../../../Components/lists/ListCard';
import {
  useCategories,
  useCategoryOptions,
} from '../../../Hooks/Directory/useCategories';
import {useHeaderAction} from '../../../Navigation/useHeaderAction';
import {SearchableList} from '../parts/SearchableList';
import {CategorySheet} from './CategorySheet';

export function ManageCategoriesScreen(): ReactElement {
  const {t} = useTranslation();
  const byId = new Map(
    useCategories().map(category => [category.id, category]),
  );
  const rows = useCategoryOptions().flatMap(option => {
    const category = byId.get(option.value);
    if (!category) return [];
    const keywords = [
      ...new Set([...category.keywordsVi, ...category.keywordsEn]),
    ].join(', ');
    return {...option, id: category.id, category, keywords};
  });
  const [editing, setEditing] = useState<{category?: Category}>();
  const add = {
    label: t('directory.categories.add'),
    onPress: () => setEditing({}),
  };
  useHeaderAction({icon: 'plus', ...add});

  return (
    <>
      <SearchableList
        items={rows}
        textOf={({category, keywords}) =>
          `${category.code} ${category.nameVi} ${category.nameEn} ${keywords}`
        }
        empty={
          <EmptyState
            icon="shape-outline"
            title={t('directory.categories.none')}
            message={t('directory.categories.noneHint')}
            action={add}
          />
        }
        renderItem={({label, detail, category, keywords}) => (
          <ListCard
            title={detail ? `${detail} › ${label}` : label}
            lines={[excerpt(keywords, 80)]}
            onPress={() => setEditing({category})}
          />
        )}
      />
      {editing && (
        <CategorySheet
          category={editing.category}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
