import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailLines} from '../../Components/display/DetailLines';
import {space} from '../../Components/theme/tokens';
import {useCenter} from '../../Hooks/Directory/useCenters';
import {useOnline} from '../../Hooks/useOnline';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import type {OutboxItem, RequestContent} from '../../Services/Outbox/entry';
import {FailedItemActions} from '../Shared/FailedItemActions';
import {RequestCard} from './RequestCard';

interface Props {
  item: OutboxItem<RequestContent>;
}

export function OutgoingRequest({item}: Props): ReactElement {
  const {localId, content, queuedAt, receipt, failure} = item;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const request = {
    ...content,
    centerName: useCenter(content.centerId)?.name,
    createdAt: receipt?.at ?? queuedAt,
  };

  if (receipt) {
    return (
      <RequestCard
        request={{...request, id: receipt.id, status: 'submitted'}}
      />
    );
  }
  return (
    <RequestCard request={{...request, status: failure ? 'failed' : 'queued'}}>
      <View style={styles.note}>
        {failure ? (
          <FailedItemActions
            item={item}
            onEdit={() => navigation.navigate('NewRequest', {localId})}
          />
        ) : (
          <DetailLines lines={[!online && t('outbox.waiting')]} />
        )}
      </View>
    </RequestCard>
  );
}

const styles = StyleSheet.create({
  note: {gap: space.sm, paddingTop: space.xs},
});
