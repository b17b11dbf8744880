import {promotionEndpoints} from '@sanh/common/brands/promotionEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../Components/forms/DateField';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {TextField} from '../../../Components/forms/TextField';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {useDiscardGuard} from '../../../Components/forms/useDiscardGuard';
import {Page} from '../../../Components/layout/Page';
import {useDraft} from '../../../Hooks/useDraft';
import {useUser} from '../../../Hooks/useSession';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useCreatePromotionMutation} from '../../../Services/promotionService';
import {CenterField} from '../../Shared/CenterField';

export function NewPromotionScreen({
  navigation,
}: ScreenProps<'NewPromotion'>): ReactElement {
  const {t} = useTranslation();
  const {centerIds} = useUser();
  const [create] = useCreatePromotionMutation();
  const form = useCheckedForm(
    promotionEndpoints.create.input,
    {centerId: centerIds.length === 1 ? centerIds[0] : undefined},
    {promotion_over: 'endDate'},
  );
  useDraft('promotion', form);
  useDiscardGuard(form);

  return (
    <Page
      plain
      footer={
        <SubmitButton
          form={form}
          label={t('brands.promotions.create')}
          ask={() => ({
            title: t('brands.promotions.createQuestion'),
            message: t('brands.promotions.createHint'),
            action: t('general.confirm'),
          })}
          onSubmit={async promotion => {
            await create(promotion).unwrap();
            navigation.goBack();
          }}
        />
      }>
      <CenterField form={form} name="centerId" />
      <TextField
        form={form}
        name="title"
        icon="sale-outline"
        label={t('brands.promotions.name')}
      />
      <DateField
        form={form}
        name="startDate"
        label={t('brands.promotions.startDate')}
      />
      <DateField
        form={form}
        name="endDate"
        label={t('brands.promotions.endDate')}
      />
    </Page>
  );
}
