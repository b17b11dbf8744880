import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../../../Components/display/Typography';
import {usePalette} from '../../../Components/theme/palette';
import {radius, space} from '../../../Components/theme/tokens';
import {useOperatorTime} from '../../../Hooks/useOperatorTime';
import {useRecentTime} from '../../../Hooks/useRecentTime';
import {useUser} from '../../../Hooks/useSession';
import {PhotoThumbnail} from '../../Shared/Photos/PhotoThumbnail';
import {UnsentChip} from '../../Shared/UnsentChip';
import {FailedMessage} from './FailedMessage';
import type {Line} from './useConversation';

interface Props {
  line: Line;
  /** The line above. A day and a sender are named only when they change. */
  previous?: Line;
}

export function Bubble({line, previous}: Props): ReactElement {
  const {senderId, senderName, sentAt, body, photo, unsent} = line;
  const {t} = useTranslation();
  const {primary, onPrimary, surface, hairline} = usePalette();
  const {at} = useOperatorTime();
  const {day} = useRecentTime();
  const isOwn = useUser().id === senderId;
  const startsDay = !previous || day(previous.sentAt) !== day(sentAt);
  const startsTurn = startsDay || previous.senderId !== senderId;
  const ink = isOwn && {color: onPrimary};
  const ground = isOwn
    ? [styles.ownBubble, {backgroundColor: primary, borderColor: primary}]
    : [styles.otherBubble, {backgroundColor: surface, borderColor: hairline}];

  return (
    <View style={startsTurn && styles.turn}>
      {startsDay && (
        <Typography variant="label" tone="muted" centered style={styles.day}>
          {day(sentAt)}
        </Typography>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {startsTurn && !isOwn && (
          <Typography variant="label" tone="muted" numberOfLines={1}>
            {senderName}
          </Typography>
        )}
        <View style={[styles.bubble, ground]}>
          {!!photo && (
            <PhotoThumbnail
              photo={photo}
              label={t('photos.photo')}
              style={styles.photo}
            />
          )}
          {!!body && (
            <Typography selectable style={ink}>
              {body}
            </Typography>
          )}
          <Typography variant="caption" tone="muted" style={[styles.time, ink]}>
            {at(sentAt).time}
          </Typography>
        </View>
        {unsent && (
          <View>
            <UnsentChip failed={!!unsent.failure} />
          </View>
        )}
        {unsent?.failure && <FailedMessage item={unsent} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: {paddingTop: space.sm},
  day: {paddingVertical: space.sm},
  line: {
    width: '84%',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingTop: space.xs,
  },
  ownLine: {alignSelf: 'flex-end', alignItems: 'flex-end'},
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  ownBubble: {borderBottomRightRadius: space.xs},
  otherBubble: {borderTopLeftRadius: space.xs},
  photo: {
    minWidth: 200,
    height: 160,
    marginVertical: space.xs,
    borderRadius: radius.sm,
  },
  time: {alignSelf: 'flex-end', fontSize: 12},
});
