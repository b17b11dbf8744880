import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {ReasonSheet} from '../../../Components/forms/ReasonSheet';
import {useOnline} from '../../../Hooks/useOnline';
import {
  useRejectRequestMutation,
  useReopenRequestMutation,
} from '../../../Services/requestService';

interface Props {
  kind: 'reject' | 'reopen';
  id: string;
}

/** A step whose reason the other side will read. */
export function ReasonedAction({kind, id}: Props): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const [reject] = useRejectRequestMutation();
  const [reopen] = useReopenRequestMutation();
  const send = {reject, reopen}[kind];
  const action = t(`requests.${kind}.action`);

  return (
    <>
      <ActionButton
        compact
        variant={kind === 'reject' ? 'danger' : 'secondary'}
        label={action}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ReasonSheet
        visible={asking}
        danger={kind === 'reject'}
        title={t(`requests.${kind}.question`)}
        message={t(`requests.${kind}.consequence`)}
        action={action}
        onSubmit={reason => send({id, reason}).unwrap()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
