import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../../Components/display/Typography';
import {useUser} from '../../Hooks/useSession';

/** The header's height is fixed, and two lines nearly fill it. */
const LARGEST_TEXT_SCALE = 1.1;

export function Greeting(): ReactElement {
  const {t} = useTranslation();
  const {displayName} = useUser();
  return (
    <View accessible role="heading">
      <Typography
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {t('home.greeting')}
      </Typography>
      <Typography
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {displayName}
      </Typography>
    </View>
  );
}
