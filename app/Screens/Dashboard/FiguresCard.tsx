import {occupancyOf, type Figures} from '@sanh/common/dashboard/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailLines} from '../../Components/display/DetailLines';
import {FactRow} from '../../Components/display/FactRow';
import type {GlyphName} from '../../Components/display/Glyph';
import {GlyphBadge} from '../../Components/display/GlyphBadge';
import {Meter} from '../../Components/display/Meter';
import {Typography} from '../../Components/display/Typography';
import {Panel} from '../../Components/layout/Panel';
import {Row} from '../../Components/layout/Row';
import {space} from '../../Components/theme/tokens';
import {useFormat} from '../../Locales/useFormat';

interface Props {
  icon: GlyphName;
  title: string;
  figures: Figures;
}

export function FiguresCard({icon, title, figures}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const occupancy = occupancyOf(figures);
  const units = t('home.dashboard.unitsLet', {
    occupied: format.number(figures.occupiedUnits),
    lettable: format.number(figures.lettableUnits),
  });

  return (
    <Panel>
      <Row>
        <GlyphBadge icon={icon} size={32} />
        <Typography role="heading" variant="heading" style={styles.title}>
          {title}
        </Typography>
      </Row>
      <View style={styles.occupancy}>
        <FactRow
          strong
          label={t('home.dashboard.occupancy')}
          value={occupancy === null ? '–' : format.percent(occupancy, 1)}
        />
        <Meter label={t('home.dashboard.occupancy')} value={occupancy ?? 0} />
        <DetailLines
          lines={[occupancy === null ? t('home.dashboard.noUnits') : units]}
        />
      </View>
      <FactRow
        label={t('home.dashboard.overdue')}
        value={format.vnd(figures.overdueAmount)}
        tone={figures.overdueAmount > 0 ? 'danger' : undefined}
      />
      <FactRow
        label={t('home.dashboard.openRequests')}
        value={format.number(figures.openRequests)}
      />
      <FactRow
        label={t('home.dashboard.pendingSignatures')}
        value={format.number(figures.pendingSignatures)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  occupancy: {gap: space.xs},
});
