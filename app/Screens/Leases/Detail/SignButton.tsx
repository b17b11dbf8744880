import type {Lease} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {Typography} from '../../../Components/display/Typography';
import {useOnline} from '../../../Hooks/useOnline';
import {useUser} from '../../../Hooks/useSession';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {standingSignature} from '../../Signing/standingSignature';

interface Props {
  lease: Lease;
}

export function SignButton({lease}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const signature = standingSignature(lease, useUser());
  return (
    <>
      {!online && (
        <Typography variant="caption" tone="muted" centered>
          {t('signing.offline')}
        </Typography>
      )}
      <ActionButton
        icon="draw-pen"
        label={t(signature ? 'signing.start' : 'signing.paper.start')}
        disabled={!online || signature?.blocked}
        onPress={() => navigation.navigate('Sign', {id: lease.id})}
      />
    </>
  );
}
