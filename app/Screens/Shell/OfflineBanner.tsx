import {useTransition, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Tappable} from '../../Components/controls/Tappable';
import {Glyph} from '../../Components/display/Glyph';
import {Typography} from '../../Components/display/Typography';
import {usePalette} from '../../Components/theme/palette';
import {space, TARGET} from '../../Components/theme/tokens';
import {useOperatorTime} from '../../Hooks/useOperatorTime';
import {useAppDispatch, useAppSelector} from '../../Redux/hooks';
import {reconnect} from '../../Redux/reconnect';

export function OfflineBanner(): ReactNode {
  const {t} = useTranslation();
  const {ink, wash} = usePalette().tones.warning;
  const time = useOperatorTime();
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector(state => state.session.user !== null);
  const dataFrom = useAppSelector(state => state.connection.dataFrom);
  const [retrying, startRetry] = useTransition();
  if (!signedIn) return null;

  function since(instant: number): string {
    const then = time.at(instant);
    return then.date === time.today() ? then.time : time.dateTime(instant);
  }

  return (
    <View role="status" style={[styles.banner, {backgroundColor: wash}]}>
      <Glyph name="cloud-off-outline" color={ink} size={20} />
      <Typography variant="label" tone="warning" style={styles.text}>
        {dataFrom
          ? t('shell.offlineSince', {time: since(dataFrom)})
          : t('shell.offline')}
      </Typography>
      <Tappable
        aria-label={t('general.retry')}
        disabled={retrying}
        onPress={() => startRetry(() => dispatch(reconnect()))}
        style={styles.retry}>
        {retrying ? (
          <ActivityIndicator color={ink} />
        ) : (
          <Typography variant="strong" tone="warning">
            {t('general.retry')}
          </Typography>
        )}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
  },
  text: {flex: 1, paddingVertical: space.xs},
  retry: {
    minWidth: 80,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
});
