import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMayDiscard, type Draft} from './useMayDiscard';

/** Asks before a screen is left with unsaved changes in its form. */
export function useDiscardGuard(
  form: Draft & {formState: {isDirty: boolean}},
): void {
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard();
  usePreventRemove(form.formState.isDirty, ({data}) => {
    void mayDiscard(form).then(agreed => {
      if (agreed) navigation.dispatch(data.action);
    });
  });
}
