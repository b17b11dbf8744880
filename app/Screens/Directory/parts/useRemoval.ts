import {useTranslation} from 'react-i18next';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {useConfirm} from '../../../Components/feedback/useConfirm';

export interface Removal {
  name: string;
  /** What goes with it, or stays. */
  consequence?: string;
  remove: () => Promise<unknown>;
}

/** Asks, removes, and answers whether the record is gone. */
export function useRemoval(): (removal: Removal) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  return async ({name, consequence, remove}) =>
    (await confirm({
      title: t('directory.removeQuestion', {name}),
      message: consequence,
      action: t('general.delete'),
      danger: true,
    })) && attempt(remove, t('directory.removed'));
}
