import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../../Components/feedback/Callout';
import type {Whereabouts} from '../../../Hooks/Directory/useWhereabouts';
import {useDevice} from '../../../Hooks/useServices';

export function LocationProblem({
  problem,
}: Pick<Whereabouts, 'problem'>): ReactNode {
  const {t} = useTranslation();
  const {openSystemSettings} = useDevice();
  if (!problem) return null;

  const toSettings = {
    label: t('general.openSettings'),
    onPress: openSystemSettings,
  };
  return (
    <Callout
      icon="map-marker-off-outline"
      message={t(`search.location.${problem}`)}
      action={problem === 'denied' ? toSettings : undefined}
    />
  );
}
