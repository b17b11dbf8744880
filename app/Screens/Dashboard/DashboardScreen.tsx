import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {Loaded} from '../../Components/feedback/Loaded';
import {Section} from '../../Components/layout/Section';
import {CardList} from '../../Components/lists/CardList';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useDashboardQuery} from '../../Services/dashboardService';
import {FiguresCard} from './FiguresCard';

export function DashboardScreen({
  navigation,
}: ScreenProps<'Dashboard'>): ReactElement {
  const {t} = useTranslation();
  const query = useDashboardQuery({});
  return (
    <Loaded query={query}>
      {({total, centers}) => (
        <CardList
          items={centers}
          keyOf={center => center.id}
          onRefresh={query.refetch}
          header={
            centers.length > 1 && (
              <>
                <FiguresCard
                  icon="chart-box-outline"
                  title={t('home.dashboard.allCenters')}
                  figures={total}
                />
                <Section title={t('home.dashboard.byCenter')} />
              </>
            )
          }
          renderItem={center => (
            <FiguresCard icon="domain" title={center.name} figures={center} />
          )}
          empty={
            <EmptyState
              icon="chart-box-outline"
              title={t('home.dashboard.empty')}
              message={t('home.dashboard.emptyHint')}
              action={{
                label: t('home.shortcuts.ManageDirectory'),
                onPress: () => navigation.navigate('ManageDirectory'),
              }}
            />
          }
        />
      )}
    </Loaded>
  );
}
