import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../../../Components/display/Typography';
import type {Correction} from '../../../Search';

export function CorrectionNote({text}: Pick<Correction, 'text'>): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-live="polite">
      <Typography tone="muted">
        {t('search.corrected')} <Typography variant="strong">{text}</Typography>
      </Typography>
    </View>
  );
}
