import type {Promotion} from '@sanh/common/brands/promotionEndpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../../Components/display/StatusChip';
import {Typography} from '../../../Components/display/Typography';
import {ListCard} from '../../../Components/lists/ListCard';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {useFormat} from '../../../Locales/useFormat';

interface Props {
  promotion: Promotion;
  /** Given for a tenant. */
  onEnrol?: () => void;
}

export function PromotionCard({promotion, onEnrol}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {title, centerName, startDate, endDate, enrolledBrandNames} = promotion;
  const started = startDate <= useOperatorTime().today();
  const names = enrolledBrandNames.join(', ');

  return (
    <ListCard
      icon="sale-outline"
      title={title}
      lines={[
        centerName,
        `${format.date(startDate)} – ${format.date(endDate)}`,
      ]}
      chip={
        <>
          <StatusChip
            tone={started ? 'success' : 'info'}
            label={t(`brands.promotions.${started ? 'active' : 'upcoming'}`)}
          />
          {onEnrol && !!names && (
            <StatusChip
              tone="primary"
              icon="check"
              label={t('brands.promotions.enrolled')}
            />
          )}
        </>
      }
      onPress={onEnrol}>
      <Typography variant="caption" tone="muted">
        {names
          ? t('brands.promotions.takingPart', {names})
          : t('brands.promotions.nobody')}
      </Typography>
    </ListCard>
  );
}
