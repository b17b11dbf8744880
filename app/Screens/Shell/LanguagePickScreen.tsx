import {language, type Language} from '@sanh/common/accounts/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LobbyMark} from '../../Components/display/LobbyMark';
import {ListCard} from '../../Components/lists/ListCard';
import {Page} from '../../Components/layout/Page';
import {Typography} from '../../Components/display/Typography';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {space} from '../../Components/theme/tokens';
import {useAppDispatch} from '../../Redux/hooks';
import {savePreferences} from '../../Redux/preferencesSlice';

export function LanguagePickScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const pick = (picked: Language): void =>
    void attempt(() =>
      dispatch(savePreferences({language: picked, languagePicked: true})),
    );

  return (
    <Page headerless>
      <View style={styles.heading}>
        <LobbyMark />
        <Typography variant="title" role="heading">
          {t('shell.pickLanguage')}
        </Typography>
        <Typography tone="muted">{t('shell.pickLanguageHint')}</Typography>
      </View>
      {language.options.map(option => (
        <ListCard
          key={option}
          icon="translate"
          title={t(`shell.languages.${option}`)}
          onPress={() => pick(option)}
        />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: space.sm,
    paddingTop: 80,
    paddingBottom: space.lg,
  },
});
