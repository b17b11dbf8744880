import type {IsoDate} from '@sanh/common/rules/dates';
import {
  formatArea,
  formatDate,
  formatNumber,
  formatVnd,
} from '@sanh/common/rules/format';
import {useMemo} from 'react';
import {useLanguage} from './useLanguage';

export interface Format {
  vnd: (amount: number) => string;
  area: (areaM2: number) => string;
  number: (value: number) => string;
  /** A day or a `YYYY-MM` period. */
  date: (date: IsoDate) => string;
  /** Takes a fraction: 0.085 is 8.5%. */
  percent: (fraction: number, decimals?: number) => string;
  /** `pick(category, 'name')` is its `nameVi` or its `nameEn`. */
  pick: <Stem extends string>(
    record: Record<`${NoInfer<Stem>}${'Vi' | 'En'}`, string>,
    stem: Stem,
  ) => string;
}

export function useFormat(): Format {
  const language = useLanguage();
  return useMemo<Format>(
    () => ({
      vnd: amount => formatVnd(amount, language),
      area: areaM2 => formatArea(areaM2, language),
      number: value => formatNumber(value, language),
      date: formatDate,
      percent: (fraction, decimals = 2) =>
        `${formatNumber(Number((fraction * 100).toFixed(decimals)), language)}%`,
      pick: (record, stem) =>
        record[`${stem}${language === 'vi' ? 'Vi' : 'En'}`],
    }),
    [language],
  );
}
