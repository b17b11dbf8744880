import type {Lease} from '@sanh/common/leases/models';
import type {LeaseTerms} from '@sanh/common/leases/terms';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {Callout} from '../../../Components/feedback/Callout';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../../Components/forms/useDiscardGuard';
import {Page} from '../../../Components/layout/Page';
import {useDraft} from '../../../Hooks/useDraft';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {
  useCreateLeaseMutation,
  useUpdateLeaseMutation,
} from '../../../Services/leaseService';
import {draftSchema} from './draftSchema';
import {TermFields} from './TermFields';

interface Props {
  lease?: Lease;
  fetchLatest?: () => Promise<Lease>;
}

const blank = {version: 1, unitCode: '', clauses: ''};

export function LeaseForm({lease, fetchLatest}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const [create] = useCreateLeaseMutation();
  const [update, saving] = useUpdateLeaseMutation();
  const form = useCheckedForm(draftSchema, lease ?? blank);
  useDraft(`lease/${lease?.id ?? 'new'}`, form);
  useDiscardGuard(form);

  async function save({
    version,
    ...terms
  }: LeaseTerms & {version: number}): Promise<void> {
    if (lease) {
      await update({...terms, id: lease.id, version}).unwrap();
      navigation.goBack();
    } else {
      const {id} = await create(terms).unwrap();
      navigation.replace('LeaseDetail', {id});
    }
  }

  /** Takes the other person's changes, except where this user has typed. */
  function rebase(latest: Lease): void {
    form.reset(latest, {keepDirtyValues: true});
    form.setValue('version', latest.version);
    saving.reset();
  }

  return (
    <Page
      plain
      footer={
        fetchLatest && saving.error?.code === 'lease_changed' ? (
          <>
            <Callout tone="danger" message={t('errors.lease_changed')} />
            <ActionButton
              icon="refresh"
              label={t('general.reload')}
              onPress={() =>
                attempt(
                  () => fetchLatest().then(rebase),
                  t('leases.editor.reloaded'),
                )
              }
            />
          </>
        ) : (
          <SubmitButton
            form={form}
            label={t('leases.editor.save')}
            onSubmit={save}
          />
        )
      }>
      {lease?.attachments?.contract && (
        <Callout tone="warning" message={t('leases.editor.detaches')} />
      )}
      <TermFields form={form} lease={lease} />
    </Page>
  );
}
