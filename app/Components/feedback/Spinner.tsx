import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../theme/palette';
import {space} from '../theme/tokens';

interface Props {
  size?: 'small' | 'large';
}

export function Spinner({size = 'large'}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('general.loading')}
      size={size}
      color={usePalette().primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: space.xl},
});
