import type {Lease, Signature} from '@sanh/common/leases/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {Loaded} from '../../Components/feedback/Loaded';
import {useUser} from '../../Hooks/useSession';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useLeaseQuery} from '../../Services/leaseService';
import {ElectronicSigning} from './ElectronicSigning';
import {PaperConfirmation} from './PaperConfirmation';
import {Receipt} from './Receipt';
import {standingSignature} from './standingSignature';

function SigningStep({lease}: {lease: Lease}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  // Shown at once, without waiting for the lease to be fetched again.
  const [receipt, setReceipt] = useState<Signature>();
  const standing = standingSignature(lease, user);
  const signature = standing && (receipt ?? standing);
  const [round] = lease.rounds;
  const back = {label: t('signing.leave'), onPress: () => navigation.goBack()};

  if (signature?.signedAt) {
    return <Receipt lease={lease} signature={signature} />;
  }
  if (round?.signedOnPaper && round.outcome === 'completed') {
    return <Receipt lease={lease} />;
  }
  if (signature?.blocked) {
    return (
      <EmptyState
        icon="lock-outline"
        tone="danger"
        title={t('signing.blocked')}
        message={t('errors.signing_blocked')}
        action={back}
      />
    );
  }
  if (!lease.awaitsMe) {
    return (
      <EmptyState
        icon="file-undo-outline"
        title={t('signing.notWaiting')}
        message={round?.reason ?? undefined}
        action={back}
      />
    );
  }
  return signature ? (
    <ElectronicSigning
      lease={lease}
      signature={signature}
      onSigned={setReceipt}
    />
  ) : (
    <PaperConfirmation lease={lease} />
  );
}

export function SignScreen({route}: ScreenProps<'Sign'>): ReactElement {
  const query = useLeaseQuery(route.params);
  // A lease that is sent again has to be read again, hence the key.
  return (
    <Loaded query={query}>
      {lease => <SigningStep key={lease.rounds[0]?.id} lease={lease} />}
    </Loaded>
  );
}
