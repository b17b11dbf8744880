import {signedStatuses} from '@sanh/common/leases/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Loaded} from '../../Components/feedback/Loaded';
import {Page} from '../../Components/layout/Page';
import {Panel} from '../../Components/layout/Panel';
import {Section} from '../../Components/layout/Section';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useLeaseQuery} from '../../Services/leaseService';
import {Clauses} from './Detail/Clauses';
import {LeaseHeading} from './Detail/LeaseHeading';
import {LeaseNote} from './Detail/LeaseNote';
import {ManageLease} from './Detail/ManageLease';
import {RelatedLinks} from './Detail/RelatedLinks';
import {RenewalBanner} from './Detail/RenewalBanner';
import {RoundSections} from './Detail/RoundSections';
import {SignButton} from './Detail/SignButton';
import {TermRows} from './Detail/TermRows';
import {DraftButtons} from './Drafting/DraftButtons';
import {DraftDocuments} from './Drafting/DraftDocuments';

export function LeaseDetailScreen({
  route,
}: ScreenProps<'LeaseDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = useLeaseQuery(route.params);
  return (
    <Loaded query={query}>
      {lease => {
        const {attachments, rounds} = lease;
        const [latest] = rounds;
        const signing = latest && !attachments && (
          <RoundSections round={latest} />
        );
        // Once it is signed, the terms matter more than who signed when.
        const signed = signedStatuses.includes(lease.status);
        return (
          <Page
            onRefresh={query.refetch}
            footer={
              attachments ? (
                <DraftButtons lease={lease} />
              ) : (
                lease.awaitsMe && <SignButton lease={lease} />
              )
            }>
            <LeaseHeading lease={lease} />
            <RenewalBanner lease={lease} />
            <LeaseNote lease={lease} />
            {!signed && signing}
            <Section title={t('leases.detail.terms')}>
              <Panel>
                <TermRows lease={lease} />
              </Panel>
            </Section>
            {!!lease.clauses && <Clauses text={lease.clauses} />}
            {signed && signing}
            {attachments && <DraftDocuments lease={lease} {...attachments} />}
            <RelatedLinks
              lease={lease}
              earlierRounds={attachments ? rounds : rounds.slice(1)}
            />
            <ManageLease lease={lease} />
          </Page>
        );
      }}
    </Loaded>
  );
}
