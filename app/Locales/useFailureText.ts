import {MINUTE} from '@sanh/common/rules/dates';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {toFailure} from '../Models/Failure';

/** As the phone's own clock will show it, rounded up so that it has passed. */
function clockTime(instant: string): string {
  const minutes = Math.ceil(Date.parse(instant) / MINUTE);
  return new Date(minutes * MINUTE).toTimeString().slice(0, 5);
}

/** Words anything that a call threw or a query holds as its error. */
export function useFailureText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      const {code, detail, attemptsLeft, lockedUntil} = toFailure(error);
      const text = t(`errors.${code}`, {
        detail,
        lockedUntil: lockedUntil && clockTime(lockedUntil),
      });
      return attemptsLeft
        ? `${text} ${t('general.attemptsLeft', {count: attemptsLeft})}`
        : text;
    },
    [t],
  );
}
