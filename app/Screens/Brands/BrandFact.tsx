import type {BrandCopy} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../Components/display/Typography';
import {WeeklyHoursTable} from '../../Components/hours/WeeklyHoursTable';
import {useCategories} from '../../Hooks/Directory/useCategories';
import {useFormat} from '../../Locales/useFormat';
import {BrandLogo} from './BrandLogo';

interface Props {
  copy: BrandCopy;
  field: keyof BrandCopy;
}

export function BrandFact({copy, field}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const categories = useCategories();

  if (field === 'hours') {
    return (
      <WeeklyHoursTable
        hours={copy.hours}
        emptyLabel={t('brands.centerHours')}
      />
    );
  }
  if (field === 'logoUrl' && copy.logoUrl) {
    return <BrandLogo url={copy.logoUrl} size={72} />;
  }

  const text =
    field === 'categoryIds'
      ? categories
          .filter(({id}) => copy.categoryIds.includes(id))
          .map(category => format.pick(category, 'name'))
          .join(', ')
      : copy[field];
  return (
    <Typography tone={text ? 'default' : 'muted'}>
      {text || t('general.none')}
    </Typography>
  );
}
