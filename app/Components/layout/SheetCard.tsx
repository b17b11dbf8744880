import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HeaderAction} from '../controls/HeaderAction';
import {Typography} from '../display/Typography';
import {usePalette} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import {useEntrance} from '../theme/useEntrance';
import {Row} from './Row';

interface Props {
  title: string;
  onClose: () => unknown;
  tall?: boolean;
  children: ReactNode;
}

/** The part of a Sheet that rises from the bottom of the screen. */
export function SheetCard({
  title,
  onClose,
  tall,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const entrance = useEntrance(space.xxl);
  const ground = {
    backgroundColor: usePalette().surface,
    paddingBottom: useSafeAreaInsets().bottom,
  };
  return (
    <Animated.View style={[styles.card, tall && styles.tall, ground, entrance]}>
      <Row style={styles.head}>
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={3}
          style={styles.title}>
          {title}
        </Typography>
        <HeaderAction
          icon="close"
          tone="muted"
          label={t('general.close')}
          onPress={onClose}
        />
      </Row>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  tall: {flex: 1},
  head: {paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs},
  title: {flex: 1},
});
