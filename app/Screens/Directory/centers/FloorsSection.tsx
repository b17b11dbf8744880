import type {Center, Floor} from '@sanh/common/directory/models';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Typography} from '../../../Components/display/Typography';
import {Panel} from '../../../Components/layout/Panel';
import {Section} from '../../../Components/layout/Section';
import {FloorSheet} from './FloorSheet';

interface Props {
  center: Center;
}

export function FloorsSection({center}: Props): ReactElement {
  const {t} = useTranslation();
  const [editing, setEditing] = useState<{floor?: Floor}>();

  return (
    <Section
      title={t('directory.floors.title')}
      action={{
        icon: 'plus',
        label: t('directory.floors.add'),
        onPress: () => setEditing({}),
      }}>
      {center.floors.length === 0 ? (
        <Typography tone="muted">{t('directory.floors.none')}</Typography>
      ) : (
        <Panel divided>
          {center.floors.map(floor => (
            <LinkRow
              key={floor.id}
              icon="layers-outline"
              label={floor.label}
              value={t(
                floor.planImageUrl
                  ? 'directory.floors.hasPlan'
                  : 'directory.floors.noPlan',
              )}
              onPress={() => setEditing({floor})}
            />
          ))}
        </Panel>
      )}
      {editing && (
        <FloorSheet
          centerId={center.id}
          floor={editing.floor}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
