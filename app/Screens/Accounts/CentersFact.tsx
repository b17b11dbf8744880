import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../Components/display/FactRow';
import {useCenters} from '../../Hooks/Directory/useCenters';

interface Props {
  centerIds: readonly string[];
}

export function CentersFact({centerIds}: Props): ReactElement {
  const {t} = useTranslation();
  const names = useCenters()
    .filter(({id}) => centerIds.includes(id))
    .map(({name}) => name);
  return (
    <FactRow
      label={t('accounts.centers')}
      value={centerIds.length > 0 ? names.join(', ') : t('accounts.noCenters')}
    />
  );
}
