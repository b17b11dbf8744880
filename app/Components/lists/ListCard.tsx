import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tappable} from '../controls/Tappable';
import {DetailLines, type Lines} from '../display/DetailLines';
import {Glyph, type GlyphName} from '../display/Glyph';
import {GlyphBadge} from '../display/GlyphBadge';
import {Typography} from '../display/Typography';
import {Row} from '../layout/Row';
import {usePalette, type Tone} from '../theme/palette';
import {radius, space} from '../theme/tokens';
import {useRaised} from '../theme/useRaised';

interface Props {
  title: string;
  lines?: Lines;
  icon?: GlyphName;
  iconTone?: Tone;
  /** Drawn in place of an icon: a logo, say. */
  leading?: ReactNode;
  /** One StatusChip or several. */
  chip?: ReactNode;
  /** An amount, a time or a distance. */
  trailing?: string;
  unread?: boolean;
  /** Also gives the card its chevron. */
  onPress?: () => unknown;
  children?: ReactNode;
}

/** Longer trailing text would squeeze the words, so it goes beneath them. */
const LONGEST_ASIDE = 10;

export function ListCard({
  title,
  lines,
  icon,
  iconTone,
  leading,
  chip,
  trailing = '',
  unread,
  onPress,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {primary} = usePalette();
  const card = [useRaised(), styles.card];
  const trailsBeneath = trailing.length > (chip ? 0 : LONGEST_ASIDE);
  const hasLines = lines?.some(Boolean);
  const aside = !!trailing && !trailsBeneath && (
    <Typography variant="label" tone="muted">
      {trailing}
    </Typography>
  );

  const content = (
    <>
      {!!(leading ?? icon) && (
        <View style={styles.leading}>
          {leading ?? (icon && <GlyphBadge icon={icon} tone={iconTone} />)}
        </View>
      )}
      <View style={styles.words}>
        <Row gap="sm" align="flex-start">
          <Typography variant="strong" numberOfLines={3} style={styles.title}>
            {title}
          </Typography>
          {!hasLines && aside}
          {unread && (
            <View
              role="img"
              aria-label={t('general.unread')}
              style={[styles.dot, {backgroundColor: primary}]}
            />
          )}
        </Row>
        {hasLines && (
          <Row gap="sm" align="flex-end">
            <View style={styles.words}>
              <DetailLines lines={lines} numberOfLines={2} />
            </View>
            {aside}
          </Row>
        )}
        {(!!chip || trailsBeneath) && (
          <Row gap="sm" wrap style={styles.foot}>
            {!!chip && (
              <Row gap="xs" wrap style={styles.chips}>
                {chip}
              </Row>
            )}
            {trailsBeneath && (
              <Typography variant="strong" style={styles.figure}>
                {trailing}
              </Typography>
            )}
          </Row>
        )}
        {children}
      </View>
    </>
  );

  if (!onPress) return <View style={card}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={[card, styles.withChevron]}>
      {content}
      <Glyph name="chevron-right" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: 14,
  },
  withChevron: {paddingRight: space.sm},
  leading: {alignSelf: 'flex-start', marginRight: space.sm},
  words: {flex: 1, gap: space.xxs},
  title: {flex: 1},
  dot: {width: 10, height: 10, marginTop: 6, borderRadius: radius.pill},
  foot: {justifyContent: 'space-between', marginTop: 6},
  chips: {maxWidth: '100%'},
  figure: {fontSize: 14},
});
