import type {Round, Signature} from '@sanh/common/leases/models';
import {formatDate} from '@sanh/common/rules/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components/display/StatusChip';
import {Timeline, type TimelineStep} from '../../Components/display/Timeline';
import {Row} from '../../Components/layout/Row';
import {useOperatorTime} from '../../Hooks/useOperatorTime';

interface Props {
  round: Round;
}

const looks = {
  pending: {icon: 'clock-outline', tone: 'neutral'},
  viewed: {icon: 'eye-outline', tone: 'info'},
  signed: {icon: 'check', tone: 'success'},
  declined: {icon: 'close', tone: 'danger'},
} as const;

export function SignatureTracker({round}: Props): ReactElement {
  const {t} = useTranslation();
  const {dateTime} = useOperatorTime();
  const {signatures, signedOnPaper, outcome, closedAt} = round;

  function signerStep(signature: Signature): TimelineStep {
    const {signerName, party, state, blocked, voided} = signature;
    const at = {
      pending: null,
      viewed: signature.viewedAt,
      signed: signature.signedAt,
      declined: closedAt,
    }[state];
    return {
      ...looks[state],
      title: signerName,
      lines: [t(`signing.party.${party}`) + (at ? ` · ${dateTime(at)}` : '')],
      chip: (
        <Row gap="xs" wrap>
          <StatusChip
            label={t(`signing.state.${state}`)}
            tone={looks[state].tone}
          />
          {voided && state !== 'declined' && (
            <StatusChip label={t('signing.tracker.voided')} tone="warning" />
          )}
          {blocked && !voided && (
            <StatusChip
              icon="lock-outline"
              label={t('signing.tracker.blocked')}
              tone="danger"
            />
          )}
        </Row>
      ),
    };
  }

  if (!signedOnPaper) return <Timeline steps={signatures.map(signerStep)} />;

  const steps: TimelineStep[] = [
    {
      icon: 'file-sign',
      title: t('signing.paper.signedOn', {date: formatDate(signedOnPaper)}),
    },
  ];
  if (outcome === 'open') {
    steps.push({...looks.pending, title: t('signing.paper.awaiting')});
  }
  if (outcome === 'completed') {
    steps.push({
      ...looks.signed,
      title: t('signing.paper.confirmed'),
      lines: [closedAt && dateTime(closedAt)],
    });
  }
  return <Timeline steps={steps} />;
}
