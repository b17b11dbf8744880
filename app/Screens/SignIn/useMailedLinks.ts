import {readAppLink} from '@sanh/common/accounts/links';
import {useEffect} from 'react';
import {useDevice} from '../../Hooks/useServices';
import {useAppNavigation} from '../../Navigation/useAppNavigation';

const screenOf = {
  invitation: 'AcceptInvitation',
  reset: 'ResetPassword',
} as const;

/** Opens the screen for an invitation or reset link that was tapped in a mail. */
export function useMailedLinks(): void {
  const {links} = useDevice();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      links.subscribe(url => {
        const link = readAppLink(url);
        if (link) navigation.push(screenOf[link.kind], {token: link.token});
      }),
    [links, navigation],
  );
}
