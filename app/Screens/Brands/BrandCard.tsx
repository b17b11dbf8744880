import type {Brand, ReviewStatus} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components/display/StatusChip';
import {ListCard} from '../../Components/lists/ListCard';
import type {Tone} from '../../Components/theme/palette';
import {BrandLogo} from './BrandLogo';

interface Props {
  brand: Brand;
  onPress?: () => void;
}

const tones: Record<ReviewStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

export function BrandCard({brand, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {name, logoUrl, tenantName, reviewStatus} = brand;
  return (
    <ListCard
      leading={<BrandLogo url={logoUrl} />}
      title={name}
      lines={[tenantName]}
      chip={
        <StatusChip
          tone={tones[reviewStatus]}
          label={t(`brands.status.${reviewStatus}`)}
        />
      }
      onPress={onPress}
    />
  );
}
