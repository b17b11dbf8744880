import type {Language} from '@sanh/common/accounts/models';
import {useTranslation} from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'vi' ? 'vi' : 'en';
}
