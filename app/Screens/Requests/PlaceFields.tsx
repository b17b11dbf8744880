import {useEffect, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipBar} from '../../Components/controls/ChipBar';
import {TextField} from '../../Components/forms/TextField';
import type {CheckedForm} from '../../Components/forms/useCheckedForm';
import {useTenancy} from '../../Hooks/useTenancy';
import {CenterField} from '../Shared/CenterField';
import type {CheckedRequest, TypedRequest} from './requestForm';

interface Props {
  form: CheckedForm<TypedRequest, CheckedRequest>;
}

/** Fills an empty field that has only one choice, also when the choices come late. */
function useOnlyChoice(
  {getValues, resetField}: Props['form'],
  name: 'centerId' | 'unitCode',
  choices: string[],
): void {
  const only = choices.length === 1 ? choices[0] : undefined;
  useEffect(() => {
    if (only && !getValues(name)) resetField(name, {defaultValue: only});
  }, [only, name, getValues, resetField]);
}

/** The tenant's own units are offered, but any can be typed. */
export function PlaceFields({form}: Props): ReactElement {
  const {t} = useTranslation();
  const {centers, unitsIn} = useTenancy();
  const [centerId, unitCode] = useWatch({
    control: form.control,
    name: ['centerId', 'unitCode'],
  });
  const units = unitsIn(centerId);
  useOnlyChoice(
    form,
    'centerId',
    centers.map(({id}) => id),
  );
  useOnlyChoice(form, 'unitCode', units);

  function setUnit(unit: string): void {
    form.setValue('unitCode', unit, {shouldDirty: true});
    form.clearErrors('unitCode');
  }

  function leaveCenter(next: string | null): void {
    const alsoThere = next && unitsIn(next).includes(unitCode);
    if (units.includes(unitCode) && !alsoThere) setUnit('');
  }

  return (
    <>
      <CenterField
        form={form}
        name="centerId"
        centers={centers}
        onChange={leaveCenter}
      />
      <View>
        <TextField
          form={form}
          name="unitCode"
          label={t('requests.unit')}
          icon="storefront-outline"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {units.length > 1 && (
          <ChipBar
            label={t('requests.yourUnits')}
            options={units.map(unit => ({value: unit, label: unit}))}
            value={unitCode}
            onChange={setUnit}
          />
        )}
      </View>
    </>
  );
}
