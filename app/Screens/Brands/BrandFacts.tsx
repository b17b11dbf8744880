import {brandCopy, type Brand} from '@sanh/common/brands/endpoints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../../Components/display/Typography';
import {Panel} from '../../Components/layout/Panel';
import {Row} from '../../Components/layout/Row';
import {usePalette} from '../../Components/theme/palette';
import {radius, space} from '../../Components/theme/tokens';
import {BrandFact} from './BrandFact';

interface Props {
  brand: Brand;
}

/** Each field once or, where the proposal differs from what is approved, old beside new. */
export function BrandFacts({brand}: Props): ReactElement {
  const {t} = useTranslation();
  const {tones} = usePalette();
  const approved = brand.approved ?? brand;
  const sides = [
    {copy: approved, label: t('brands.review.current'), tone: 'neutral'},
    {copy: brand, label: t('brands.review.proposed'), tone: 'warning'},
  ] as const;

  return (
    <Panel divided>
      {brandCopy.keyof().options.map(field => (
        <View key={field} style={styles.fact}>
          <Typography variant="label" tone="muted">
            {t(`brands.fields.${field}`)}
          </Typography>
          {JSON.stringify(approved[field]) === JSON.stringify(brand[field]) ? (
            <BrandFact copy={brand} field={field} />
          ) : (
            <Row gap="sm" align="stretch" wrap>
              {sides.map(({copy, label, tone}) => (
                <View
                  key={tone}
                  style={[
                    styles.side,
                    field === 'hours' && styles.wide,
                    {backgroundColor: tones[tone].wash},
                  ]}>
                  <Typography variant="micro" tone={tone}>
                    {label}
                  </Typography>
                  <BrandFact copy={copy} field={field} />
                </View>
              ))}
            </Row>
          )}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fact: {gap: space.xs, paddingVertical: space.sm},
  side: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.sm,
  },
  wide: {flexBasis: '100%'},
});
