import * as field from '@sanh/common/api/fields';
import {leaseTerms} from '@sanh/common/leases/terms';
import type {z} from 'zod';
import type {CheckedForm} from '../../../Components/forms/useCheckedForm';

/** The version is kept with the typed terms, so that a restored form cannot overwrite a newer draft. */
export const draftSchema = leaseTerms.safeExtend({version: field.version});

export type DraftForm = CheckedForm<
  z.input<typeof draftSchema>,
  z.output<typeof draftSchema>
>;
