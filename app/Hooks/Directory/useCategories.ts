import type {Category} from '@sanh/common/directory/models';
import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {useMemo} from 'react';
import type {Option} from '../../Components/controls/Option';
import {useFormat} from '../../Locales/useFormat';
import {useSavedDirectory} from './useSavedDirectory';

const NONE: Category[] = [];

/** Every category, in the order of their Vietnamese names. */
export function useCategories(): Category[] {
  return useSavedDirectory()?.outline.categories ?? NONE;
}

/** For a pick list: each category in the user's language, then those below it. */
export function useCategoryOptions(): Option[] {
  const categories = useCategories();
  const {pick} = useFormat();

  return useMemo(() => {
    function below(parent?: Category): Option[] {
      return categories
        .filter(({parentId}) => parentId === (parent?.id ?? null))
        .sort((a, b) => compareVietnamese(pick(a, 'name'), pick(b, 'name')))
        .flatMap(category => [
          {
            value: category.id,
            label: pick(category, 'name'),
            detail: parent && pick(parent, 'name'),
          },
          ...below(category),
        ]);
    }
    return below();
  }, [categories, pick]);
}
