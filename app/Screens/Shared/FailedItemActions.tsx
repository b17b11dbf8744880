import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Typography} from '../../Components/display/Typography';
import {useAttempt} from '../../Components/feedback/useAttempt';
import {useConfirm} from '../../Components/feedback/useConfirm';
import {Row} from '../../Components/layout/Row';
import {useSession} from '../../Hooks/useSession';
import {useFailureText} from '../../Locales/useFailureText';
import type {OutboxItem} from '../../Services/Outbox/entry';

interface Props {
  item: OutboxItem;
  onEdit: () => void;
}

/** Why the server refused an item of the outbox, and the two ways on. */
export function FailedItemActions({item, onEdit}: Props): ReactElement {
  const {t} = useTranslation();
  const failureText = useFailureText();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const {outbox} = useSession();

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t(`outbox.discard.${item.content.kind}`),
      message: t('outbox.discard.consequence'),
      action: t('outbox.discard.action'),
      danger: true,
    });
    if (agreed) await attempt(() => outbox.discard(item));
  }

  return (
    <>
      <Typography role="alert" variant="caption" tone="danger">
        {item.failure?.code === 'not_found'
          ? t('outbox.outOfReach')
          : failureText(item.failure)}
      </Typography>
      <Row gap="sm" wrap>
        <ActionButton
          compact
          variant="secondary"
          label={t('general.edit')}
          onPress={onEdit}
        />
        <ActionButton
          compact
          variant="danger"
          label={t('outbox.discard.action')}
          onPress={discard}
        />
      </Row>
    </>
  );
}
