import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../../Components/display/Typography';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {ReasonedAction} from './ReasonedAction';

interface Props {
  id: string;
  until: string;
}

export function ReopenOffer({id, until}: Props): ReactElement {
  const {t} = useTranslation();
  const {dateTime} = useOperatorTime();
  return (
    <>
      <Typography variant="caption" tone="muted" centered>
        {t('requests.reopen.offer', {time: dateTime(until)})}
      </Typography>
      <ReasonedAction kind="reopen" id={id} />
    </>
  );
}
