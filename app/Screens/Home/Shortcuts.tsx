import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../Components/controls/LinkRow';
import {Panel} from '../../Components/layout/Panel';
import {Section} from '../../Components/layout/Section';
import {useUser} from '../../Hooks/useSession';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {shortcutGroups, type Shortcut} from './shortcutGroups';

/** The way to all that the user's role may open and no tile leads to. */
export function Shortcuts(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {role} = useUser();

  function open(to: Shortcut['to']): void {
    if (to === 'Requests') navigation.navigate('Tabs', {screen: to});
    else navigation.navigate(to);
  }

  return shortcutGroups.map(({name, shortcuts}) => {
    const offered = shortcuts.filter(({roles}) => roles.includes(role));
    return (
      offered.length > 0 && (
        <Section key={name} title={t(`home.groups.${name}`)}>
          <Panel divided>
            {offered.map(({to, icon}) => (
              <LinkRow
                key={to}
                icon={icon}
                label={t(`home.shortcuts.${to}`)}
                onPress={() => open(to)}
              />
            ))}
          </Panel>
        </Section>
      )
    );
  });
}
