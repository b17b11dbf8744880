import type {PaymentLink} from '@sanh/common/fees/models';
import {SECOND} from '@sanh/common/rules/dates';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {Spinner} from '../../Components/feedback/Spinner';
import {Page} from '../../Components/layout/Page';
import {useDevice} from '../../Hooks/useServices';

interface Props {
  link: PaymentLink;
  onReturn: () => void;
  onRetry: () => void;
}

const LOAD_LIMIT = 30 * SECOND;

/** The finance system's own page. */
export function PaymentPage({link, onReturn, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const {PaymentView} = useDevice();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');

  useEffect(() => {
    if (state !== 'loading') return;
    const timer = setTimeout(() => setState('failed'), LOAD_LIMIT);
    return () => clearTimeout(timer);
  }, [state]);

  if (state === 'failed') {
    return (
      <EmptyState
        icon="web-off"
        tone="warning"
        title={t('fees.pay.failed')}
        message={t('fees.pay.failedHint')}
        action={{label: t('general.retry'), icon: 'refresh', onPress: onRetry}}
      />
    );
  }
  return (
    <Page scroll={false}>
      <SafeAreaView edges={['bottom']} style={styles.fill}>
        <PaymentView
          {...link}
          onLoad={() => setState('shown')}
          onError={() => setState('failed')}
          onReturn={onReturn}
        />
      </SafeAreaView>
      {state === 'loading' && (
        <View style={StyleSheet.absoluteFill}>
          <Spinner />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
