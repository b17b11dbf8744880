import {useTranslation} from 'react-i18next';

/** Words a `YYYY-MM` period: `January 2027` or `Tháng 1/2027`. */
export function useMonthName(): (period: string) => string {
  const {t} = useTranslation();
  const names = t('fees.months', {returnObjects: true});
  return period => {
    const [year, month] = period.split('-');
    return t('fees.monthOfYear', {month: names[Number(month) - 1], year});
  };
}
