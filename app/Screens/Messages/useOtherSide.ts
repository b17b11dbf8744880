import {useTranslation} from 'react-i18next';
import type {GlyphName} from '../../Components/display/Glyph';
import {useUser} from '../../Hooks/useSession';
import type {Parties} from '../../Services/Outbox/entry';

interface OtherSide {
  name: string;
  detail: string;
  icon: GlyphName;
}

/** Whom the user is writing to in a direct thread. */
export function useOtherSide({centerName, tenantName}: Parties): OtherSide {
  const {t} = useTranslation();
  return useUser().role === 'tenant'
    ? {
        name: centerName,
        detail: t('messages.management'),
        icon: 'office-building-outline',
      }
    : {name: tenantName, detail: centerName, icon: 'storefront-outline'};
}
