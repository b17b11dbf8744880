import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {GlyphBadge} from '../../Components/display/GlyphBadge';
import {radius} from '../../Components/theme/tokens';
import {StoredImage} from '../Shared/StoredImage';

interface Props {
  url: string | null;
  size?: number;
}

export function BrandLogo({url, size = 44}: Props): ReactElement {
  const {t} = useTranslation();
  if (!url) return <GlyphBadge icon="tag-outline" size={size} />;
  return (
    <StoredImage
      url={url}
      label={t('brands.fields.logoUrl')}
      resizeMode="contain"
      style={{width: size, height: size, borderRadius: radius.md}}
    />
  );
}
