import {paymentEndpoints} from '@sanh/common/fees/endpoints';
import type {Payment} from '@sanh/common/fees/models';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../Components/controls/ActionButton';
import {Typography} from '../../Components/display/Typography';
import {Loaded} from '../../Components/feedback/Loaded';
import {Section} from '../../Components/layout/Section';
import type {PagedQuery} from '../../Components/lists/PagedList';
import {space} from '../../Components/theme/tokens';
import {useMayCall} from '../../Hooks/useSession';
import {PaymentCard} from './PaymentCard';
import {VoidAction} from './VoidAction';

interface Props {
  query: PagedQuery<Payment>;
}

export function InvoicePayments({query}: Props): ReactElement {
  const {t} = useTranslation();
  const voids = useMayCall(paymentEndpoints.void);

  function card(payment: Payment): ReactElement {
    return (
      <PaymentCard key={payment.id} payment={payment}>
        {voids && payment.status === 'confirmed' && (
          <View style={styles.action}>
            <VoidAction kind="payment" id={payment.id} />
          </View>
        )}
      </PaymentCard>
    );
  }

  return (
    <Section title={t('fees.payments')}>
      <Loaded query={query}>
        {({pages}) => {
          const payments = pages.flatMap(page => page.items);
          return payments.length > 0 ? (
            payments.map(card)
          ) : (
            <Typography tone="muted">{t('fees.empty.payments')}</Typography>
          );
        }}
      </Loaded>
      {query.hasNextPage && (
        <ActionButton
          variant="quiet"
          label={t('fees.earlierPayments')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'flex-end',
    marginRight: -space.lg,
    marginBottom: -space.md,
  },
});
