import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../../../Components/display/Typography';
import {Panel} from '../../../Components/layout/Panel';
import {ScrollBody} from '../../../Components/layout/ScrollBody';
import {Section} from '../../../Components/layout/Section';
import {usePageMargins} from '../../../Components/layout/usePageMargins';
import {space} from '../../../Components/theme/tokens';
import type {LandingProps} from '../finder/Finder';
import {HoursSection} from '../parts/HoursSection';
import {Today} from '../parts/Today';
import {FloorBoard} from './FloorBoard';

export const CenterOverview = memo(function CenterOverview({
  guide,
  centerId,
}: LandingProps): ReactNode {
  const {t} = useTranslation();
  const margins = usePageMargins();
  const center = guide.center(centerId);
  if (!center) return null;

  return (
    <ScrollBody style={[margins, styles.body]}>
      <Panel>
        <View>
          <Typography role="heading" variant="title">
            {center.name}
          </Typography>
          <Typography selectable tone="muted">
            {center.address}
          </Typography>
        </View>
        <Today guide={guide} schedule={center} />
      </Panel>
      <Section title={t('search.floors.title')}>
        <FloorBoard guide={guide} center={center} />
      </Section>
      <HoursSection guide={guide} schedule={center} />
    </ScrollBody>
  );
});

const styles = StyleSheet.create({
  body: {paddingTop: space.xs},
});
