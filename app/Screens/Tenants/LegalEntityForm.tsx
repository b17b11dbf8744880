import {
  tenantEndpoints,
  type TenantDetails,
} from '@sanh/common/accounts/tenantEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Typography} from '../../Components/display/Typography';
import {DIGITS_AND_SEPARATORS} from '../../Components/forms/keyboards';
import {SubmitButton} from '../../Components/forms/SubmitButton';
import {TextField} from '../../Components/forms/TextField';
import {useCheckedForm} from '../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../Components/forms/useDiscardGuard';
import {Page} from '../../Components/layout/Page';
import {useDraft} from '../../Hooks/useDraft';
import {useOnline} from '../../Hooks/useOnline';
import {CentersField} from '../Shared/CentersField';
import {EmailField} from '../SignIn/EmailField';

interface Props {
  draftName: string;
  initial: Partial<TenantDetails> | null;
  /** A tenant is assigned to centers; the operator is not. */
  withCenters?: boolean;
  onSave: (details: TenantDetails) => Promise<void>;
}

const blank: TenantDetails = {
  legalName: '',
  taxCode: '',
  address: '',
  representative: '',
  representativeTitle: '',
  phone: null,
  email: null,
  centerIds: [],
};

export function LegalEntityForm({
  draftName,
  initial,
  withCenters,
  onSave,
}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const form = useCheckedForm(
    tenantEndpoints.create.input,
    {...blank, ...initial},
    {tax_code_taken: 'taxCode'},
  );
  useDraft(draftName, form);
  useDiscardGuard(form);

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t('general.save')}
          disabled={!online}
          onSubmit={onSave}
        />
      }>
      <Typography tone="muted">{t('tenants.printed')}</Typography>
      <TextField
        form={form}
        name="legalName"
        label={t('tenants.legalName')}
        icon="domain"
        multiline
        style={styles.threeLines}
      />
      <TextField
        form={form}
        name="taxCode"
        label={t('tenants.taxCode')}
        icon="pound"
        keyboardType={DIGITS_AND_SEPARATORS}
      />
      {withCenters && (
        <CentersField
          form={form}
          name="centerIds"
          hint={t('tenants.centersHint')}
        />
      )}
      <TextField
        form={form}
        name="address"
        label={t('tenants.address')}
        icon="map-marker-outline"
        multiline
        style={styles.threeLines}
      />
      <TextField
        form={form}
        name="representative"
        label={t('tenants.representative')}
        icon="account-outline"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="representativeTitle"
        label={t('tenants.representativeTitle')}
        icon="briefcase-outline"
      />
      <TextField
        form={form}
        name="phone"
        label={t('tenants.phone')}
        icon="phone-outline"
        inputMode="tel"
        optional
      />
      <EmailField form={form} name="email" optional />
    </Page>
  );
}

const styles = StyleSheet.create({
  threeLines: {minHeight: 96},
});
