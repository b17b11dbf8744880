import type {Lease} from '@sanh/common/leases/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Action} from '../../Components/controls/Action';
import {ActionButton} from '../../Components/controls/ActionButton';
import {DetailLines} from '../../Components/display/DetailLines';
import {Typography} from '../../Components/display/Typography';
import {Page} from '../../Components/layout/Page';
import {Panel} from '../../Components/layout/Panel';
import {Row} from '../../Components/layout/Row';
import {Sheet} from '../../Components/layout/Sheet';
import {useOnline} from '../../Hooks/useOnline';
import {DocumentLinks} from '../Leases/Detail/DocumentLinks';
import {TermRows} from '../Leases/Detail/TermRows';
import {StoredPdf} from '../Leases/StoredPdf';

interface Props {
  lease: Lease;
  /** Stays disabled until the last page has been shown. */
  accept: Action;
  refuse: Action;
}

export function ContractReader({lease, accept, refuse}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const [read, setRead] = useState(false);
  const [aside, setAside] = useState<'terms' | 'annexes'>();
  const close = (): void => setAside(undefined);
  const contract = lease.documents.find(({kind}) => kind !== 'annex');
  const annexes = lease.documents.filter(({kind}) => kind === 'annex');
  const annexesLabel = t('signing.annexes', {total: annexes.length});

  return (
    <Page
      scroll={false}
      footer={
        <>
          <View aria-live="polite">
            <Typography variant="caption" tone="muted" centered>
              {online
                ? t(read ? 'signing.readToEnd' : 'signing.scrollToEnd')
                : t('signing.offline')}
            </Typography>
          </View>
          <Row gap="sm" align="stretch">
            <ActionButton {...refuse} variant="danger" disabled={!online} />
            <ActionButton
              {...accept}
              disabled={!online || !read}
              style={styles.accept}
            />
          </Row>
        </>
      }>
      <Row gap="xs" wrap>
        <ActionButton
          variant="quiet"
          icon="format-list-bulleted"
          label={t('leases.detail.terms')}
          onPress={() => setAside('terms')}
        />
        {annexes.length > 0 && (
          <ActionButton
            variant="quiet"
            icon="paperclip"
            label={annexesLabel}
            onPress={() => setAside('annexes')}
          />
        )}
      </Row>
      {contract && <StoredPdf url={contract.fileUrl} onReadToEnd={setRead} />}
      <Sheet
        visible={aside === 'terms'}
        title={t('leases.detail.terms')}
        onClose={close}>
        <View>
          <Typography variant="strong">{lease.tenantName}</Typography>
          <DetailLines lines={[lease.centerName]} />
        </View>
        <Panel>
          <TermRows lease={lease} />
        </Panel>
      </Sheet>
      <Sheet visible={aside === 'annexes'} title={annexesLabel} onClose={close}>
        <DocumentLinks documents={annexes} onLeave={close} />
      </Sheet>
    </Page>
  );
}

const styles = StyleSheet.create({
  accept: {flex: 1},
});
