import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {fonts} from '../Components/theme/fonts';
import {ScreenFrame} from '../Screens/Shell/ScreenFrame';
import type {ScreenSet} from './screens';
import type {ScreenEntry} from './ScreenTable';

interface Props {
  screens: ScreenSet;
}

const {Navigator, Screen} = createNativeStackNavigator();

/** Another record opens in a screen of its own, not in the state of this one. */
function recordId({params}: {params?: object}): string | undefined {
  return params && 'id' in params ? String(params.id) : undefined;
}

export function ScreenStack({screens}: Props): ReactElement {
  const {t} = useTranslation();
  const entries = Object.entries(screens) as [string, ScreenEntry<object>][];

  return (
    <Navigator
      screenLayout={({route, children}) =>
        route.name === 'Tabs' ? children : <ScreenFrame>{children}</ScreenFrame>
      }
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('general.back'),
        headerTitleStyle: {fontFamily: fonts.semiBold, fontSize: 17},
      }}>
      {entries.map(([name, {component, title}]) => (
        <Screen
          key={name}
          name={name}
          component={component}
          getId={recordId}
          options={title ? {title: t(title)} : {headerShown: false}}
        />
      ))}
    </Navigator>
  );
}
