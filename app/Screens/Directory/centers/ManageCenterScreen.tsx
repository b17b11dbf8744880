import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../../Components/controls/LinkRow';
import {Typography} from '../../../Components/display/Typography';
import {WeeklyHoursTable} from '../../../Components/hours/WeeklyHoursTable';
import {Page} from '../../../Components/layout/Page';
import {Panel} from '../../../Components/layout/Panel';
import {useCenterStores} from '../../../Hooks/Directory/useCenterStores';
import {useFormat} from '../../../Locales/useFormat';
import type {ScreenProps} from '../../../Navigation/ScreenTable';
import {useRemoveCenterMutation} from '../../../Services/directoryService';
import {RemoveButton} from '../parts/RemoveButton';
import {WithCenter} from '../parts/WithCenter';
import {FloorsSection} from './FloorsSection';
import {SpecialDaysSection} from './SpecialDaysSection';

export function ManageCenterScreen({
  navigation,
  route,
}: ScreenProps<'ManageCenter'>): ReactElement {
  const {id} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const stores = useCenterStores(id);
  const [remove] = useRemoveCenterMutation();

  return (
    <WithCenter id={id}>
      {center => (
        <Page>
          <Panel>
            <Typography role="heading" variant="title">
              {center.name}
            </Typography>
            <Typography tone="muted">
              {center.code} · {center.address}
            </Typography>
            <WeeklyHoursTable hours={center.hours} />
          </Panel>
          <Panel divided>
            <LinkRow
              icon="pencil-outline"
              label={t('directory.center.edit')}
              onPress={() => navigation.navigate('CenterEditor', {id})}
            />
            <LinkRow
              icon="storefront-outline"
              label={t('directory.stores.title')}
              value={stores && format.number(stores.length)}
              onPress={() =>
                navigation.navigate('ManageStores', {centerId: id})
              }
            />
            <LinkRow
              icon="view-grid-outline"
              label={t('directory.units.title')}
              onPress={() => navigation.navigate('ManageUnits', {centerId: id})}
            />
          </Panel>
          <FloorsSection center={center} />
          <SpecialDaysSection center={center} />
          <RemoveButton
            label={t('directory.center.remove')}
            name={center.name}
            consequence={t('directory.center.removal')}
            remove={() => remove({id}).unwrap()}
            onRemoved={() => navigation.goBack()}
          />
        </Page>
      )}
    </WithCenter>
  );
}
