import {useTranslation} from 'react-i18next';
import {useConfirm} from '../feedback/useConfirm';

export interface Draft {
  hasUnsavedChanges: () => boolean;
}

/** Answers whether a form may be left, asking the user if it would lose text. */
export function useMayDiscard(): (draft: Draft) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return async draft =>
    !draft.hasUnsavedChanges() ||
    confirm({
      title: t('general.discard.title'),
      message: t('general.discard.message'),
      action: t('general.discard.action'),
      cancel: t('general.discard.keep'),
      danger: true,
    });
}
