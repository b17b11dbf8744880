import type {Notice} from '@sanh/common/inbox/endpoints';
import {useTranslation} from 'react-i18next';
import {useCenters} from '../../Hooks/Directory/useCenters';

export function useAudienceText(): (audience: Notice['audience']) => {
  roles: string;
  centers: string;
} {
  const {t} = useTranslation();
  const centers = useCenters();
  return ({roles, centerIds}) => ({
    roles:
      roles.map(role => t(`accounts.roles.${role}`)).join(', ') ||
      t('inbox.allRoles'),
    centers:
      centerIds.length === 0
        ? t('inbox.allCenters')
        : centers
            .filter(({id}) => centerIds.includes(id))
            .map(({name}) => name)
            .join(', '),
  });
}
