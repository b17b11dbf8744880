import {floorInput} from '@sanh/common/directory/inputs';
import type {Floor} from '@sanh/common/directory/models';
import {byteLimits, inMegabytes} from '@sanh/common/rules/limits';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {HeaderAction} from '../../../Components/controls/HeaderAction';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {FieldFrame} from '../../../Components/forms/FieldFrame';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Row} from '../../../Components/layout/Row';
import {Sheet} from '../../../Components/layout/Sheet';
import {radius} from '../../../Components/theme/tokens';
import {useDevice} from '../../../Hooks/useServices';
import {
  useCreateFloorMutation,
  useRemoveFloorMutation,
  useUpdateFloorMutation,
} from '../../../Services/directoryService';
import {useUploadMutation} from '../../../Services/fileService';
import {StoredImage} from '../../Shared/StoredImage';
import {RemoveButton} from '../parts/RemoveButton';
import {SaveButton} from '../parts/SaveButton';

interface Props {
  centerId: string;
  floor?: Floor;
  onClose: () => void;
}

export function FloorSheet({centerId, floor, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {files} = useDevice();
  const attempt = useAttempt();
  const [upload, {isLoading: uploading}] = useUploadMutation();
  const [create] = useCreateFloorMutation();
  const [update] = useUpdateFloorMutation();
  const [remove] = useRemoveFloorMutation();
  const form = useCheckedForm(
    floorInput,
    floor ?? {label: '', planImageUrl: null},
  );
  const {field: plan} = useController({
    control: form.control,
    name: 'planImageUrl',
  });

  async function choosePlan(): Promise<void> {
    const file = await files.pick('image');
    if (file) plan.onChange((await upload({kind: 'plan', file}).unwrap()).url);
  }

  async function save(values: z.output<typeof floorInput>): Promise<void> {
    await (
      floor ? update({...values, id: floor.id}) : create({...values, centerId})
    ).unwrap();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t(floor ? 'directory.floors.edit' : 'directory.floors.add')}
      form={form}
      onClose={onClose}
      footer={<SaveButton form={form} onSave={save} disabled={uploading} />}>
      <TextField
        form={form}
        name="label"
        label={t('directory.floors.label')}
        hint={t('directory.floors.labelHint')}
        icon="layers-outline"
        autoCorrect={false}
      />
      <FieldFrame
        optional
        label={t('directory.plan.label')}
        hint={t('directory.floors.planHint', {
          megabytes: inMegabytes(byteLimits.plan),
        })}>
        {!!plan.value && (
          <StoredImage
            url={plan.value}
            label={t('directory.plan.label')}
            resizeMode="contain"
            style={styles.plan}
          />
        )}
        <Row gap="sm">
          <ActionButton
            compact
            variant="secondary"
            icon="image-outline"
            label={t('directory.floors.choosePlan')}
            busy={uploading}
            onPress={() => attempt(choosePlan)}
            style={styles.choose}
          />
          {!!plan.value && (
            <HeaderAction
              icon="image-off-outline"
              tone="danger"
              label={t('directory.floors.removePlan')}
              onPress={() => plan.onChange(null)}
            />
          )}
        </Row>
      </FieldFrame>
      {floor && (
        <RemoveButton
          label={t('directory.floors.remove')}
          name={floor.label}
          remove={() => remove({id: floor.id}).unwrap()}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plan: {height: 160, borderRadius: radius.md},
  choose: {flex: 1},
});
