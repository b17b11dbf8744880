import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../../Components/controls/FilterChip';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {PickChip} from '../../../Components/controls/PickChip';
import {Shelf} from '../../../Components/layout/Shelf';
import {useCategoryOptions} from '../../../Hooks/Directory/useCategories';
import {useCenterOptions} from '../../../Hooks/Directory/useCenterOptions';
import type {Guide} from '../../../Services/Directory/guide';
import {useWording} from '../parts/useWording';
import type {Filters} from './useFilters';

interface Props {
  guide: Guide;
  filters: Filters;
}

const KINDS = [
  {label: 'search.filters.stores', isService: false},
  {label: 'search.filters.services', isService: true},
] as const;

export const FilterBar = memo(function FilterBar({
  guide,
  filters,
}: Props): ReactElement {
  const {choose, chooseCenter} = filters;
  const {t} = useTranslation();
  const wording = useWording(guide);
  const centers = useCenterOptions(guide.centers);
  const categories = useCategoryOptions();
  const floors = guide.center(filters.centerId)?.floors ?? [];

  return (
    <Shelf>
      {filters.narrowed && (
        <HeaderAction
          icon="filter-remove-outline"
          label={t('search.filters.clear')}
          onPress={filters.clear}
        />
      )}
      {chooseCenter && (
        <PickChip
          icon="map-marker-outline"
          title={t('search.center')}
          anyLabel={t('search.filters.allCenters')}
          placeholder={t('search.filters.allCenters')}
          options={centers}
          value={filters.centerId}
          onChange={chooseCenter}
        />
      )}
      <PickChip
        title={t('search.filters.category')}
        anyLabel={t('search.filters.allCategories')}
        options={categories}
        value={filters.categoryId}
        onChange={categoryId => choose({categoryId})}
      />
      {floors.length > 0 && (
        <PickChip
          title={t('search.filters.floor')}
          anyLabel={t('search.filters.allFloors')}
          options={floors.map(floor => ({
            value: floor.id,
            label: wording.floor(floor),
          }))}
          value={filters.floorId}
          onChange={floorId => choose({floorId})}
        />
      )}
      <FilterChip
        label={t('search.filters.openNow')}
        selected={!!filters.openNow}
        onPress={() => choose({openNow: filters.openNow ? undefined : true})}
      />
      {KINDS.map(({label, isService}) => (
        <FilterChip
          key={label}
          label={t(label)}
          selected={filters.isService === isService}
          onPress={() =>
            choose({
              isService:
                filters.isService === isService ? undefined : isService,
            })
          }
        />
      ))}
    </Shelf>
  );
});
