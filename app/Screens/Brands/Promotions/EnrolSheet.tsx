import {
  promotionEndpoints,
  type Promotion,
} from '@sanh/common/brands/promotionEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../Components/feedback/Callout';
import {Loaded} from '../../../Components/feedback/Loaded';
import {ChoiceField} from '../../../Components/forms/ChoiceField';
import {SubmitButton} from '../../../Components/forms/SubmitButton';
import {useCheckedForm} from '../../../Components/forms/useCheckedForm';
import {Sheet} from '../../../Components/layout/Sheet';
import {useBrandsInfiniteQuery} from '../../../Services/brandService';
import {useEnrolBrandsMutation} from '../../../Services/promotionService';

interface Props {
  promotion: Promotion;
  onClose: () => void;
}

export function EnrolSheet({promotion, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const brands = useBrandsInfiniteQuery({limit: 100});
  const [enrol] = useEnrolBrandsMutation();
  const form = useCheckedForm(promotionEndpoints.enrol.input, {
    id: promotion.id,
    brandIds: promotion.enrolledBrandIds,
  });
  const options = (brands.data?.pages[0]?.items ?? []).flatMap(
    ({id, approved}) => (approved ? {value: id, label: approved.name} : []),
  );

  return (
    <Sheet
      visible
      title={promotion.title}
      onClose={onClose}
      footer={
        options.length > 0 && (
          <SubmitButton
            form={form}
            label={t('general.save')}
            onSubmit={input => enrol(input).unwrap().then(onClose)}
          />
        )
      }>
      <Loaded query={brands}>
        {() =>
          options.length > 0 ? (
            <ChoiceField
              multiple
              form={form}
              name="brandIds"
              label={t('brands.promotions.brands')}
              options={options}
            />
          ) : (
            <Callout message={t('brands.promotions.noApprovedBrand')} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
