import {asProblem} from '@sanh/common/api/problems';
import {specialDayInput} from '@sanh/common/directory/hours';
import type {SpecialHours} from '@sanh/common/directory/models';
import {formatDate} from '@sanh/common/rules/format';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {SwitchRow} from '../../../Components/controls/SwitchRow';
import {DateField} from '../../../Components/forms/DateField';
import {TextField} from '../../../Components/forms/TextField';
import {TimeField} from '../../../Components/forms/TimeField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Row} from '../../../Components/layout/Row';
import {Sheet} from '../../../Components/layout/Sheet';
import {useUpdateCenterMutation} from '../../../Services/directoryService';
import {RemoveButton} from '../parts/RemoveButton';
import {SaveButton} from '../parts/SaveButton';

interface Props {
  centerId: string;
  day?: SpecialHours;
  others: SpecialHours[];
  onClose: () => void;
}

const openDay = z
  .object(specialDayInput.shape)
  .required({open: true, close: true});
const closedDay = openDay.omit({open: true, close: true});

export function SpecialDaySheet({
  centerId,
  day,
  others,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [update] = useUpdateCenterMutation();
  const [closed, setClosed] = useState(!!day && !day.open);
  const schema: z.ZodType<
    SpecialHours,
    z.input<typeof specialDayInput>
  > = closed ? closedDay : openDay;
  const form = useCheckedForm(
    schema.refine(({date}) => others.every(other => other.date !== date), {
      path: ['date'],
      ...asProblem('taken'),
    }),
    day ?? {date: undefined, open: undefined, close: undefined, note: ''},
  );

  async function save(values: SpecialHours): Promise<void> {
    await update({id: centerId, specialHours: [...others, values]}).unwrap();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('directory.special.title')}
      form={form}
      onClose={onClose}
      footer={<SaveButton form={form} onSave={save} />}>
      <DateField form={form} name="date" label={t('directory.special.date')} />
      <SwitchRow
        label={t('directory.special.closed')}
        value={closed}
        onChange={setClosed}
      />
      {!closed && (
        <Row align="flex-start">
          {(['open', 'close'] as const).map(name => (
            <View key={name} style={styles.half}>
              <TimeField
                form={form}
                name={name}
                label={t(`directory.special.${name}`)}
              />
            </View>
          ))}
        </Row>
      )}
      <TextField
        optional
        form={form}
        name="note"
        label={t('directory.special.note')}
        icon="text"
      />
      {day && (
        <RemoveButton
          label={t('directory.special.remove')}
          name={formatDate(day.date)}
          remove={() => update({id: centerId, specialHours: others}).unwrap()}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
