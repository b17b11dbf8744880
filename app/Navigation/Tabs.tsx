import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {Role} from '@sanh/common/accounts/models';
import {everyone, leaseParties} from '@sanh/common/api/endpoint';
import type {ParseKeys} from 'i18next';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glyph, type GlyphName} from '../Components/display/Glyph';
import {fonts, typeScale} from '../Components/theme/fonts';
import {usePalette} from '../Components/theme/palette';
import {useUser} from '../Hooks/useSession';
import {CentersScreen} from '../Screens/Centers/CentersScreen';
import {FeesScreen} from '../Screens/Fees/FeesScreen';
import {HomeScreen} from '../Screens/Home/HomeScreen';
import {InboxScreen} from '../Screens/Inbox/InboxScreen';
import {LeasesScreen} from '../Screens/Leases/LeasesScreen';
import {RequestsScreen} from '../Screens/Requests/RequestsScreen';
import {ScreenFrame} from '../Screens/Shell/ScreenFrame';
import type {TabRoutes} from './routes';

interface Tab {
  name: keyof TabRoutes;
  component: ComponentType;
  title: ParseKeys;
  icons: [idle: GlyphName, focused: GlyphName];
  roles: readonly Role[];
}

const tabs: Tab[] = [
  {
    name: 'Home',
    component: HomeScreen,
    title: 'shell.tabs.home',
    icons: ['home-outline', 'home'],
    roles: everyone,
  },
  {
    name: 'Centers',
    component: CentersScreen,
    title: 'shell.tabs.centers',
    icons: ['store-search-outline', 'store-search'],
    roles: everyone,
  },
  {
    name: 'Leases',
    component: LeasesScreen,
    title: 'shell.tabs.leases',
    icons: ['file-document-outline', 'file-document'],
    roles: leaseParties,
  },
  {
    name: 'Fees',
    component: FeesScreen,
    title: 'shell.tabs.fees',
    icons: ['wallet-outline', 'wallet'],
    roles: leaseParties,
  },
  {
    name: 'Requests',
    component: RequestsScreen,
    title: 'shell.tabs.requests',
    icons: ['wrench-outline', 'wrench'],
    roles: leaseParties,
  },
  {
    name: 'Inbox',
    component: InboxScreen,
    title: 'shell.tabs.inbox',
    icons: ['email-outline', 'email'],
    roles: everyone,
  },
];

const BAR_HEIGHT = 60;

const {Navigator, Screen} = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const {t} = useTranslation();
  const {role} = useUser();
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();

  return (
    <Navigator
      screenLayout={({children}) => <ScreenFrame>{children}</ScreenFrame>}
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: typeScale.title,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: BAR_HEIGHT + bottom},
      }}>
      {tabs
        .filter(({roles}) => roles.includes(role))
        .map(({name, component, title, icons: [idle, active]}) => (
          <Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(title),
              tabBarIcon: ({focused, color}) => (
                <Glyph name={focused ? active : idle} color={color} size={24} />
              ),
            }}
          />
        ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  // Six Vietnamese labels fit in 360 points only if they may use the tab's padding.
  label: {
    fontFamily: fonts.medium,
    fontSize: 10.5,
    lineHeight: 16,
    marginHorizontal: -5,
    maxWidth: 120,
  },
});
