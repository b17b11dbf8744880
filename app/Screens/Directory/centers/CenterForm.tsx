import {parseCoordinate} from '@sanh/common/directory/cells';
import {centerInput} from '@sanh/common/directory/inputs';
import type {Center} from '@sanh/common/directory/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {DIGITS_AND_SEPARATORS} from '../../../Components/forms/keyboards';
import {ParsedField} from '../../../Components/forms/ParsedField';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../../Components/forms/useDiscardGuard';
import {WeeklyHoursField} from '../../../Components/hours/WeeklyHoursField';
import {Page} from '../../../Components/layout/Page';
import {useFormat} from '../../../Locales/useFormat';
import {
  useCreateCenterMutation,
  useUpdateCenterMutation,
} from '../../../Services/directoryService';
import {SaveButton} from '../parts/SaveButton';

interface Props {
  center?: Center;
  onSaved: (center: Center) => void;
}

const schema = centerInput.omit({specialHours: true});

export function CenterForm({center, onSaved}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [create] = useCreateCenterMutation();
  const [update] = useUpdateCenterMutation();
  const form = useCheckedForm(
    schema,
    center ?? {
      code: '',
      name: '',
      address: '',
      lat: undefined,
      lng: undefined,
      hours: [],
    },
  );
  useDiscardGuard(form);

  async function save(values: z.output<typeof schema>): Promise<void> {
    onSaved(
      await (
        center ? update({...values, id: center.id}) : create(values)
      ).unwrap(),
    );
  }

  return (
    <Page plain footer={<SaveButton form={form} onSave={save} />}>
      <TextField
        form={form}
        name="name"
        label={t('directory.center.name')}
        icon="office-building-outline"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="code"
        label={t('directory.code')}
        hint={t('directory.center.codeHint')}
        icon="pound"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="address"
        label={t('directory.center.address')}
        icon="map-marker-outline"
        multiline
      />
      {(['lat', 'lng'] as const).map(name => (
        <ParsedField
          key={name}
          form={form}
          name={name}
          label={t(`directory.center.${name}`)}
          hint={t(`directory.center.${name}Hint`)}
          icon={name === 'lat' ? 'latitude' : 'longitude'}
          keyboardType={DIGITS_AND_SEPARATORS}
          parse={parseCoordinate}
          format={format.number}
        />
      ))}
      <WeeklyHoursField
        form={form}
        name="hours"
        label={t('directory.center.hours')}
      />
    </Page>
  );
}
