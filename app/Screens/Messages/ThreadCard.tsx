import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Typography} from '../../Components/display/Typography';
import {ListCard} from '../../Components/lists/ListCard';
import {useRecentTime} from '../../Hooks/useRecentTime';
import {UnsentChip} from '../Shared/UnsentChip';
import type {ThreadRow} from './threadRows';
import {useOtherSide} from './useOtherSide';

interface Props {
  row: ThreadRow;
  onPress: () => void;
}

export function ThreadCard({row, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {brief} = useRecentTime();
  const {name, detail, icon} = useOtherSide(row.address.parties);
  return (
    <ListCard
      title={name}
      lines={[detail]}
      icon={icon}
      trailing={brief(row.lastMessageAt)}
      unread={row.unread}
      onPress={onPress}>
      <Typography tone={row.unread ? 'default' : 'muted'} numberOfLines={2}>
        {row.lastBody || t('photos.photo')}
      </Typography>
      {row.unsent && <UnsentChip failed={row.unsent === 'failed'} />}
    </ListCard>
  );
}
