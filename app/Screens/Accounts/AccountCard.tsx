import type {AccountStatus, User} from '@sanh/common/accounts/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GlyphName} from '../../Components/display/Glyph';
import {StatusChip} from '../../Components/display/StatusChip';
import {ListCard} from '../../Components/lists/ListCard';
import type {Tone} from '../../Components/theme/palette';

interface Props {
  account: Pick<User, 'displayName' | 'email' | 'role'> & {
    status?: AccountStatus;
  };
  note?: string | null;
  onPress?: () => void;
}

const icons: Record<User['role'], GlyphName> = {
  tenant: 'account-outline',
  staff: 'badge-account-outline',
  executive: 'account-tie-outline',
  stakeholder: 'account-eye-outline',
};

const tones: Record<AccountStatus, Tone> = {
  invited: 'warning',
  active: 'success',
  locked: 'danger',
  disabled: 'neutral',
};

export function AccountCard({
  account: {displayName, email, role, status},
  note,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ListCard
      icon={icons[role]}
      title={displayName}
      lines={[email, note]}
      chip={
        <>
          <StatusChip tone="primary" label={t(`accounts.roles.${role}`)} />
          {status && (
            <StatusChip
              tone={tones[status]}
              label={t(`accounts.statuses.${status}`)}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
