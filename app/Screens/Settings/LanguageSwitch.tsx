import {language} from '@sanh/common/accounts/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar} from '../../Components/controls/ChipBar';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {useLanguage} from '../../Locales/useLanguage';
import {useAppDispatch} from '../../Redux/hooks';
import {savePreferences} from '../../Redux/preferencesSlice';

export function LanguageSwitch(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return (
    <ChipBar
      label={t('settings.language')}
      options={language.options.map(value => ({
        value,
        label: t(`shell.languages.${value}`),
      }))}
      value={useLanguage()}
      onChange={picked =>
        attempt(() => dispatch(savePreferences({language: picked})))
      }
    />
  );
}
