import {signInEndpoints} from '@sanh/common/accounts/signInEndpoints';
import {
  useCheckedForm,
  type CheckedForm,
} from '../../Components/forms/useCheckedForm';

const schema = signInEndpoints.giveCode.input.pick({code: true});

export function useCodeForm(): CheckedForm<{code: string}> {
  return useCheckedForm(
    schema,
    {code: ''},
    {wrong_code: 'code', code_expired: 'code', code_already_used: 'code'},
  );
}
