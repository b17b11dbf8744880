import {storeInput} from '@sanh/common/directory/inputs';
import type {Center, Store} from '@sanh/common/directory/models';
import {useEffect, type ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {SwitchRow} from '../../../Components/controls/SwitchRow';
import {Callout} from '../../../Components/feedback/Callout';
import {PickField} from '../../../Components/forms/PickField';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../../Components/forms/useDiscardGuard';
import {Page} from '../../../Components/layout/Page';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {
  useCreateStoreMutation,
  useRemoveStoreMutation,
  useUpdateStoreMutation,
} from '../../../Services/directoryService';
import {CategoriesField} from '../../Shared/CategoriesField';
import {TenantField} from '../../Tenants/TenantField';
import {RemoveButton} from '../parts/RemoveButton';
import {SaveButton} from '../parts/SaveButton';
import {PinField} from './PinField';

interface Props {
  center: Center;
  store?: Store;
}

const BLANK = {
  name: '',
  unitCode: '',
  categoryIds: [],
  isService: false,
  pinX: null,
  pinY: null,
};

/** The listing shows those of the brand, which must not overwrite those of the store. */
const LEFT_TO_BRAND = {name: undefined, categoryIds: undefined};

export function StoreForm({center, store}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [create] = useCreateStoreMutation();
  const [update] = useUpdateStoreMutation();
  const [remove, {isSuccess: removed}] = useRemoveStoreMutation();
  const onlyFloor = center.floors.length === 1 ? center.floors[0] : undefined;
  const form = useCheckedForm(storeInput, {
    tenantId: null,
    ...(store ?? {...BLANK, floorId: onlyFloor?.id}),
  });
  const {field: isService} = useController({
    control: form.control,
    name: 'isService',
  });
  const tenantId = useWatch({control: form.control, name: 'tenantId'});
  const branded = !!store?.brandId && tenantId === store.tenantId;
  useDiscardGuard({
    formState: form.formState,
    hasUnsavedChanges: () => !removed && form.hasUnsavedChanges(),
  });

  useEffect(() => {
    if (removed) navigation.goBack();
  }, [removed, navigation]);

  function dropPin(): void {
    form.setValue('pinX', null);
    form.setValue('pinY', null);
  }

  async function save(values: z.output<typeof storeInput>): Promise<void> {
    await (
      store
        ? update({...values, ...(branded && LEFT_TO_BRAND), id: store.id})
        : create({...values, centerId: center.id})
    ).unwrap();
    navigation.goBack();
  }

  return (
    <Page plain footer={<SaveButton form={form} onSave={save} />}>
      {branded && <Callout message={t('directory.stores.branded')} />}
      <TextField
        form={form}
        name="name"
        label={t('directory.stores.name')}
        icon="storefront-outline"
        autoCapitalize="words"
        disabled={branded}
      />
      <CategoriesField
        optional
        form={form}
        name="categoryIds"
        disabled={branded}
      />
      <PickField
        form={form}
        name="floorId"
        label={t('directory.stores.floor')}
        icon="layers-outline"
        options={center.floors.map(({id, label}) => ({value: id, label}))}
        onChange={dropPin}
      />
      <TextField
        form={form}
        name="unitCode"
        label={t('directory.units.code')}
        placeholder="L1-05"
        icon="pound"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PinField form={form} center={center} storeId={store?.id} />
      <TenantField optional form={form} name="tenantId" centerId={center.id} />
      <SwitchRow
        label={t('directory.stores.isService')}
        hint={t('directory.stores.isServiceHint')}
        value={!!isService.value}
        onChange={isService.onChange}
      />
      {store && (
        <RemoveButton
          label={t('directory.stores.remove')}
          name={store.name}
          consequence={t('directory.stores.removal')}
          remove={() => remove({id: store.id}).unwrap()}
        />
      )}
    </Page>
  );
}
