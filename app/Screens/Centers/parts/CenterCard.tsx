import {openState} from '@sanh/common/directory/hours';
import type {Center} from '@sanh/common/directory/models';
import {memo, type ReactElement} from 'react';
import {ListCard} from '../../../Components/lists/ListCard';
import type {Guide} from '../../../Services/Directory/guide';
import {StatusLine} from './StatusLine';
import {useWording} from './useWording';

interface Props {
  guide: Guide;
  center: Center;
  onPress: (centerId: string) => void;
}

export const CenterCard = memo(function CenterCard({
  guide,
  center,
  onPress,
}: Props): ReactElement {
  const wording = useWording(guide);
  return (
    <ListCard
      icon="office-building-outline"
      title={center.name}
      lines={[center.address]}
      trailing={wording.distanceTo(center.id)}
      onPress={() => onPress(center.id)}>
      <StatusLine status={wording.status(openState(center, guide.now))} />
    </ListCard>
  );
});
