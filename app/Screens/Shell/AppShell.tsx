import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useNavigationTheme} from '../../Components/theme/useNavigationTheme';
import {UiProvider} from '../../Components/UiProvider';
import {useServices} from '../../Hooks/useServices';
import {SignedInContext} from '../../Hooks/useSession';
import {createTranslator} from '../../Locales/translator';
import {signedInScreens, signedOutScreens} from '../../Navigation/screens';
import {ScreenStack} from '../../Navigation/ScreenStack';
import {networkChanged} from '../../Redux/connectionSlice';
import {useAppDispatch, useAppSelector} from '../../Redux/hooks';
import {reconnect} from '../../Redux/reconnect';
import {launch} from '../../Redux/sessionThunks';
import {BackgroundWork} from './BackgroundWork';
import {LanguagePickScreen} from './LanguagePickScreen';

export function AppShell(): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useNavigationTheme();
  const {launched, user} = useAppSelector(state => state.session);
  const {language, languagePicked} = useAppSelector(state => state.preferences);
  const {session, device} = useServices();
  const translator = useMemo(() => createTranslator(language), [language]);
  const signedIn = useMemo(
    () => user && session && {user, session},
    [user, session],
  );

  useEffect(() => {
    void dispatch(launch());
    return device.connectivity.subscribe(hasNetwork => {
      dispatch(networkChanged(hasNetwork));
      if (hasNetwork) void dispatch(reconnect());
    });
  }, [device, dispatch]);

  if (!launched) return null;
  return (
    <I18nextProvider i18n={translator}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* The key lets no screen, dialog or toast outlive the sign-in that opened it. */}
      <SignedInContext key={user?.id} value={signedIn}>
        <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
          <UiProvider>
            {signedIn && <BackgroundWork />}
            {signedIn && !languagePicked ? (
              <LanguagePickScreen />
            ) : (
              <ScreenStack
                screens={signedIn ? signedInScreens : signedOutScreens}
              />
            )}
          </UiProvider>
        </NavigationContainer>
      </SignedInContext>
    </I18nextProvider>
  );
}
