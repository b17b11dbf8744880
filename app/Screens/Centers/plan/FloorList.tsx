import type {Floor, Store} from '@sanh/common/directory/models';
import {compareVietnamese} from '@sanh/common/rules/vietnamese';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {Typography} from '../../../Components/display/Typography';
import {PickSheet} from '../../../Components/forms/PickSheet';
import type {Guide} from '../../../Services/Directory/guide';
import {categoryIcon} from '../parts/categoryIcon';
import {dotted, useWording} from '../parts/useWording';

interface Props {
  guide: Guide;
  floor: Floor;
  stores: Store[];
  onPick: (store: Store) => void;
}

/** All that is on a floor by name, with or without a pin. */
export function FloorList({guide, floor, stores, onPick}: Props): ReactElement {
  const {t} = useTranslation();
  const wording = useWording(guide);
  const [open, setOpen] = useState(false);
  if (stores.length === 0) {
    return (
      <Typography tone="muted" centered>
        {t('search.floors.vacant')}
      </Typography>
    );
  }

  function pick(id: string): void {
    const store = stores.find(candidate => candidate.id === id);
    if (store) onPick(store);
  }

  return (
    <>
      <ActionButton
        compact
        variant="secondary"
        icon="format-list-bulleted"
        label={t('search.floors.places', {count: stores.length})}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickSheet
          visible
          title={wording.floor(floor)}
          options={stores
            .map(({id, name, unitCode, categoryIds: [categoryId]}) => ({
              value: id,
              label: name,
              detail: dotted(unitCode, wording.category(categoryId)),
              icon: categoryIcon(guide, categoryId),
            }))
            .sort((a, b) => compareVietnamese(a.label, b.label))}
          selected={[]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
