import type {Lease} from '@sanh/common/leases/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {Row} from '../../../Components/layout/Row';
import {useOnline} from '../../../Hooks/useOnline';
import {useAppNavigation} from '../../../Navigation/useAppNavigation';
import {SendSheet} from './SendSheet';

interface Props {
  lease: Lease;
}

export function DraftButtons({lease}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const [sending, setSending] = useState(false);
  return (
    <Row gap="sm" align="stretch">
      <ActionButton
        variant="secondary"
        label={t('general.edit')}
        onPress={() => navigation.navigate('LeaseEditor', {id: lease.id})}
      />
      <ActionButton
        icon="send-outline"
        label={t('leases.send.title')}
        disabled={!online}
        onPress={() => setSending(true)}
        style={styles.main}
      />
      {sending && <SendSheet lease={lease} onClose={() => setSending(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {flex: 1},
});
