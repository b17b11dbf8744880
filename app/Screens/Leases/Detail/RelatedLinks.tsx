import type {Lease, Round} from '@sanh/common/leases/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Panel} from '../../../Components/layout/Panel';
import {Sheet} from '../../../Components/layout/Sheet';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {useUser} from '../../../Hooks/useSession';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {standingSignature} from '../../Signing/standingSignature';
import {RoundSections} from './RoundSections';
import {VoidedNote} from './VoidedNote';

interface Props {
  lease: Lease;
  earlierRounds: Round[];
}

export function RelatedLinks({lease, earlierRounds}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {dateTime} = useOperatorTime();
  const user = useUser();
  const [shown, setShown] = useState<Round>();
  const close = (): void => setShown(undefined);

  function linkTo(relation: 'renews' | 'renewal'): ReactElement | null {
    const other = lease[relation];
    return (
      other && (
        <LinkRow
          icon="autorenew"
          label={t(`leases.detail.${relation}`)}
          hint={`${other.number} · ${t(`leases.status.${other.status}`)}`}
          onPress={() =>
            navigation.navigate('LeaseDetail', {id: other.id}, {pop: true})
          }
        />
      )
    );
  }

  return (
    <>
      <Panel divided>
        {standingSignature(lease, user)?.state === 'signed' && (
          <LinkRow
            icon="check-decagram-outline"
            label={t('signing.receipt.yours')}
            onPress={() => navigation.navigate('Sign', {id: lease.id})}
          />
        )}
        {linkTo('renews')}
        {linkTo('renewal')}
        {earlierRounds.map(round => (
          <LinkRow
            key={round.id}
            icon="file-undo-outline"
            label={t('leases.detail.earlierRound')}
            hint={t('signing.tracker.sentAt', {time: dateTime(round.sentAt)})}
            onPress={() => setShown(round)}
          />
        ))}
        <LinkRow
          icon="history"
          label={t('leases.log.title')}
          onPress={() => navigation.navigate('LeaseHistory', {id: lease.id})}
        />
      </Panel>
      {shown && (
        <Sheet visible title={t('leases.detail.earlierRound')} onClose={close}>
          <VoidedNote round={shown} />
          <RoundSections round={shown} onLeave={close} />
        </Sheet>
      )}
    </>
  );
}
