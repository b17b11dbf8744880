import {isVoided, type Lease} from '@sanh/common/leases/models';
import {formatDate} from '@sanh/common/rules/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../Components/feedback/Callout';
import {useUser} from '../../../Hooks/useSession';
import {VoidedNote} from './VoidedNote';

interface Props {
  lease: Lease;
}

/** Says why a lease has ended, stalled or gone back to draft. */
export function LeaseNote({lease}: Props): ReactElement | null {
  const {t} = useTranslation();
  const user = useUser();
  const [round] = lease.rounds;

  if (lease.terminatedOn) {
    return (
      <Callout
        tone="warning"
        title={t('leases.terminate.lastDayIs', {
          date: formatDate(lease.terminatedOn),
        })}
        message={lease.terminationReason ?? ''}
      />
    );
  }
  if (round && isVoided(round)) return <VoidedNote round={round} />;

  const blocked = lease.signatures.find(signature => signature.blocked);
  if (!blocked) return null;
  return (
    <Callout
      tone="danger"
      icon="lock-outline"
      message={
        blocked.signerUserId === user.id
          ? t('errors.signing_blocked')
          : t('signing.tracker.blockedSigner', {name: blocked.signerName})
      }
    />
  );
}
