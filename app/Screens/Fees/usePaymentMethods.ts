import {useTranslation} from 'react-i18next';
import type {Option} from '../../Components/controls/Option';

/** The methods that the app has words for. A finance system may name others. */
export function usePaymentMethods(): Option[] {
  const {t} = useTranslation();
  return Object.entries(t('fees.methods', {returnObjects: true})).map(
    ([value, label]) => ({value, label}),
  );
}
