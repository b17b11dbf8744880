import type {Lease, Signature} from '@sanh/common/leases/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {ActionButton} from '../../Components/controls/ActionButton';
import {DetailLines} from '../../Components/display/DetailLines';
import {FactRow} from '../../Components/display/FactRow';
import {Typography} from '../../Components/display/Typography';
import {Callout} from '../../Components/feedback/Callout';
import {Page} from '../../Components/layout/Page';
import {Panel} from '../../Components/layout/Panel';
import {Row} from '../../Components/layout/Row';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useLeasesInfiniteQuery} from '../../Services/leaseService';
import {DocumentLinks} from '../Leases/Detail/DocumentLinks';
import {premisesOf} from '../Leases/leaseLabels';

interface Props {
  lease: Lease;
  /** Absent when a paper lease was confirmed. */
  signature?: Signature;
}

function SignatureFacts({signature}: {signature: Signature}): ReactElement {
  const {t} = useTranslation();
  const {dateTime} = useOperatorTime();
  const {typedName, signedAt, codeMethod, sha256} = signature;
  return (
    <>
      <Divider />
      {!!typedName && (
        <FactRow label={t('signing.receipt.signer')} value={typedName} />
      )}
      {!!signedAt && (
        <FactRow label={t('signing.receipt.time')} value={dateTime(signedAt)} />
      )}
      {codeMethod && (
        <FactRow
          label={t('signing.receipt.method')}
          value={t(`signing.receipt.${codeMethod}`)}
        />
      )}
      <View>
        <Typography tone="muted">{t('signing.receipt.hash')}</Typography>
        <Typography selectable variant="caption">
          {sha256}
        </Typography>
      </View>
    </>
  );
}

export function Receipt({lease, signature}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const waiting = useLeasesInfiniteQuery({view: 'awaiting_me'});
  const next = waiting.currentData?.pages[0]?.items.find(
    ({id}) => id !== lease.id,
  );
  const awaitsOperator =
    signature?.party === 'tenant' && lease.status === 'pending_signature';

  return (
    <Page
      footer={
        <Row gap="sm" align="stretch">
          <ActionButton
            variant={next ? 'secondary' : 'primary'}
            label={t('general.done')}
            onPress={() => navigation.goBack()}
            style={!next && styles.main}
          />
          {next && (
            <ActionButton
              icon="arrow-right"
              label={t('signing.receipt.next')}
              onPress={() => navigation.replace('Sign', {id: next.id})}
              style={styles.main}
            />
          )}
        </Row>
      }>
      <Callout
        tone="success"
        icon="check-decagram"
        title={t(
          signature ? 'signing.receipt.signed' : 'signing.receipt.confirmed',
        )}
        message={t(
          awaitsOperator
            ? 'signing.receipt.awaitsOperator'
            : 'signing.receipt.complete',
        )}
      />
      <Panel>
        <View>
          <Typography variant="heading">{premisesOf(lease)}</Typography>
          <DetailLines
            lines={[
              lease.tenantName,
              t('leases.numbered', {number: lease.number}),
            ]}
          />
        </View>
        {signature && <SignatureFacts signature={signature} />}
      </Panel>
      <DocumentLinks documents={lease.documents} />
    </Page>
  );
}

const styles = StyleSheet.create({
  main: {flex: 1},
});
