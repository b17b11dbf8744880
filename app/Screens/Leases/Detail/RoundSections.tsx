import type {Round} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {SignatureTracker} from '../../Signing/SignatureTracker';
import {DocumentLinks} from './DocumentLinks';

interface Props {
  round: Round;
  /** Called before a document opens. */
  onLeave?: () => void;
}

export function RoundSections({round, onLeave}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('signing.tracker.title')}>
        <Panel>
          <SignatureTracker round={round} />
        </Panel>
      </Section>
      <Section title={t('leases.documents.title')}>
        <DocumentLinks documents={round.documents} onLeave={onLeave} />
      </Section>
    </>
  );
}
