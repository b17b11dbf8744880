import type {ComponentProps, ReactElement} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../controls/ActionButton';
import {Callout} from '../feedback/Callout';
import type {Question} from '../feedback/overlays';
import {useConfirm} from '../feedback/useConfirm';
import {space} from '../theme/tokens';
import type {CheckedForm} from './useCheckedForm';

interface Props<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof ActionButton>,
  'onPress' | 'busy'
> {
  form: CheckedForm<Values, Output>;
  /** What to confirm first, when the action cannot be undone. */
  ask?: (values: NoInfer<Output>) => Question;
  /** Gets the checked values. A mutation fails only through its `.unwrap()`. */
  onSubmit: (values: NoInfer<Output>) => unknown;
}

/** Shows, above itself, any failure that belongs to no field on the screen. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  ask,
  onSubmit,
  ...button
}: Props<Values, Output>): ReactElement {
  const {errors, isSubmitting} = useFormState({control: form.control});
  const message = errors.root?.message;
  const confirm = useConfirm();

  async function send(values: Output): Promise<unknown> {
    const agreed = !ask || (await confirm(ask(values)));
    return agreed && onSubmit(values);
  }

  return (
    <View style={styles.stack}>
      {!!message && <Callout tone="danger" message={message} />}
      <ActionButton
        {...button}
        busy={isSubmitting}
        onPress={form.submit(send)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.md},
});
