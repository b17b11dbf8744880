import {noticeType, type NoticeType} from '@sanh/common/inbox/endpoints';
import {excerpt} from '@sanh/common/rules/text';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipBar} from '../../Components/controls/ChipBar';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {ListCard} from '../../Components/lists/ListCard';
import {PagedList} from '../../Components/lists/PagedList';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useFormat} from '../../Locales/useFormat';
import {useAppNavigation} from '../../Navigation/useAppNavigation';
import {useNoticesInfiniteQuery} from '../../Services/inboxService';
import {noticeLooks} from './noticeLooks';

interface Props {
  header?: ReactNode;
}

export function NoticeList({header}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const time = useOperatorTime();
  const navigation = useAppNavigation();
  const [type, setType] = useState<NoticeType>();
  const notices = useNoticesInfiniteQuery({type});
  const types = [undefined, ...noticeType.options].map(value => ({
    value,
    label: t(value ? `inbox.types.${value}` : 'general.all'),
  }));

  return (
    <PagedList
      query={notices}
      header={
        <>
          {header}
          <ChipBar
            label={t('inbox.type')}
            options={types}
            value={type}
            onChange={setType}
          />
        </>
      }
      renderItem={notice => (
        <ListCard
          icon={noticeLooks[notice.type].icon}
          iconTone={noticeLooks[notice.type].tone}
          title={format.pick(notice, 'title')}
          lines={[
            excerpt(format.pick(notice, 'body'), 200).replace(/\s+/g, ' '),
            time.dateTime(notice.publishedAt),
          ]}
          unread={notice.readBy.length === 0}
          onPress={() => navigation.navigate('Notice', notice)}
        />
      )}
      empty={
        <EmptyState
          icon="bullhorn-outline"
          title={t('inbox.noNotices')}
          message={t('inbox.noNoticesHint')}
        />
      }
    />
  );
}
