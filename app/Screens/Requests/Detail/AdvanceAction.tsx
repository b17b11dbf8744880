import type {progressStatus} from '@sanh/common/requests/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {ActionButton} from '../../../Components/controls/ActionButton';
import {useAttempt} from '../../../Components/feedback/useAttempt';
import {useConfirm} from '../../../Components/feedback/useConfirm';
import {useOnline} from '../../../Hooks/useOnline';
import {useAdvanceRequestMutation} from '../../../Services/requestService';
import {stepLooks} from '../looks';

interface Props {
  id: string;
  /** The one that it moves to. */
  status: z.infer<typeof progressStatus>;
}

export function AdvanceAction({id, status}: Props): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const online = useOnline();
  const [advance, {isLoading}] = useAdvanceRequestMutation();
  const action = t(`requests.advance.${status}.action`);

  async function press(): Promise<void> {
    const agreed =
      status === 'in_progress' ||
      (await confirm({
        title: t(`requests.advance.${status}.question`),
        message: t(`requests.advance.${status}.consequence`),
        action,
      }));
    if (agreed) await attempt(() => advance({id, status}).unwrap());
  }

  return (
    <ActionButton
      label={action}
      icon={stepLooks[status].icon}
      busy={isLoading}
      disabled={!online}
      onPress={press}
    />
  );
}
