import type {TenantRequest} from '@sanh/common/requests/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {PickSheet} from '../../../Components/forms/PickSheet';
import {useOnline} from '../../../Hooks/useOnline';
import {useUser} from '../../../Hooks/useSession';
import {
  useAssigneesQuery,
  useAssignRequestMutation,
} from '../../../Services/requestService';
import {stepLooks} from '../looks';

interface Props {
  request: TenantRequest;
}

export function AssignAction({request: {id, assigneeId}}: Props): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const online = useOnline();
  const user = useUser();
  const [asking, setAsking] = useState(false);
  const query = useAssigneesQuery({id}, {skip: !asking});
  const [assign, {isLoading}] = useAssignRequestMutation();

  const options = (query.currentData?.items ?? []).map(
    ({id: value, displayName: name, email}) => ({
      value,
      label: value === user.id ? t('requests.assign.self', {name}) : name,
      detail: email,
    }),
  );

  function pick(picked: string): void {
    if (picked === assigneeId) return;
    void attempt(() => assign({id, assigneeId: picked}).unwrap());
  }

  return (
    <>
      <ActionButton
        label={t(
          assigneeId ? 'requests.assign.again' : 'requests.assign.action',
        )}
        icon={stepLooks.assigned.icon}
        variant={assigneeId ? 'secondary' : 'primary'}
        compact={!!assigneeId}
        busy={isLoading}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <PickSheet
        visible={asking}
        title={t('requests.assign.question')}
        options={options}
        query={query}
        selected={[assigneeId]}
        onPick={pick}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
