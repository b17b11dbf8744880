import {storeInput} from '@sanh/common/directory/inputs';
import type {Center} from '@sanh/common/directory/models';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {Point} from '../../../Components/floorPlan/geometry';
import {PickBox} from '../../../Components/forms/PickBox';
import type {CheckedForm} from '../../../Components/forms/useCheckedForm';
import {useField} from '../../../Components/forms/useField';
import {PinSheet} from './PinSheet';

interface Props {
  form: CheckedForm<z.input<typeof storeInput>>;
  center: Center;
  storeId?: string;
}

export function PinField({form, center, storeId}: Props): ReactElement {
  const {t} = useTranslation();
  const [placing, setPlacing] = useState(false);
  const {name, floorId, pinX: x, pinY: y} = useWatch({control: form.control});
  const floor = center.floors.find(({id}) => id === floorId);
  const spot = typeof x === 'number' && typeof y === 'number' ? {x, y} : null;
  const field = useField({
    form,
    name: 'pinX',
    label: t('directory.stores.pin'),
    optional: true,
  });

  function place(next: Point | null): void {
    form.setValue('pinY', next && next.y, {shouldDirty: true});
    field.onChange(next && next.x);
  }

  return (
    <>
      <PickBox
        field={field}
        icon="map-marker-outline"
        text={spot ? t('directory.stores.pinned') : ''}
        placeholder={t(
          floor ? 'directory.stores.noPin' : 'directory.stores.floorFirst',
        )}
        disabled={!floor}
        open={placing}
        onOpen={() => setPlacing(true)}
      />
      {placing && floor && (
        <PinSheet
          floor={floor}
          storeId={storeId}
          label={name || t('directory.stores.here')}
          spot={spot}
          onPlace={place}
          onClose={() => setPlacing(false)}
        />
      )}
    </>
  );
}
