import {noticeEndpoints} from '@sanh/common/inbox/endpoints';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../Components/display/FactRow';
import {StatusChip} from '../../Components/display/StatusChip';
import {Typography} from '../../Components/display/Typography';
import {Page} from '../../Components/layout/Page';
import {Panel} from '../../Components/layout/Panel';
import {Row} from '../../Components/layout/Row';
import {Section} from '../../Components/layout/Section';
import {useOnline} from '../../Hooks/useOnline';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useMayCall} from '../../Hooks/useSession';
import {useFormat} from '../../Locales/useFormat';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useMarkNoticeReadMutation} from '../../Services/inboxService';
import {useAudienceText} from './useAudienceText';
import {noticeLooks} from './noticeLooks';

export function NoticeScreen({
  route: {params: notice},
}: ScreenProps<'Notice'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const time = useOperatorTime();
  const audience = useAudienceText()(notice.audience);
  const isManagement = useMayCall(noticeEndpoints.publish);
  const online = useOnline();
  const [markRead] = useMarkNoticeReadMutation();

  useEffect(() => {
    if (online && notice.readBy.length === 0) void markRead({id: notice.id});
  }, [markRead, notice, online]);

  return (
    <Page>
      <Panel>
        <Row gap="sm" wrap>
          <StatusChip
            {...noticeLooks[notice.type]}
            label={t(`inbox.types.${notice.type}`)}
          />
          <Typography variant="caption" tone="muted">
            {time.dateTime(notice.publishedAt)}
          </Typography>
        </Row>
        <Typography variant="title" role="heading" selectable>
          {format.pick(notice, 'title')}
        </Typography>
        <Typography selectable>{format.pick(notice, 'body')}</Typography>
      </Panel>
      {isManagement && (
        <Section title={t('inbox.audience')}>
          <Panel>
            <FactRow label={t('inbox.roles')} value={audience.roles} />
            <FactRow label={t('inbox.centers')} value={audience.centers} />
          </Panel>
        </Section>
      )}
    </Page>
  );
}
