import type {Problem} from '@sanh/common/api/problems';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from './useFormat';

/** Words what is wrong with one field. */
export function useProblemText(): (problem: Problem) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return useCallback(
    ({code, detail}) =>
      t(`problems.${code}`, {
        detail: typeof detail === 'number' ? format.number(detail) : detail,
      }),
    [t, format],
  );
}
