import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../Components/feedback/EmptyState';
import {FailureState} from '../../Components/feedback/FailureState';
import {Spinner} from '../../Components/feedback/Spinner';
import {useFailureText} from '../../Locales/useFailureText';
import {toFailure} from '../../Models/Failure';
import type {ScreenProps} from '../../Navigation/ScreenTable';
import {useAppDispatch} from '../../Redux/hooks';
import {serverApi} from '../../Redux/serverApi';
import {useCreatePaymentLinkMutation} from '../../Services/paymentService';
import {PaymentPage} from './PaymentPage';

export function PayInvoiceScreen({
  route,
  navigation,
}: ScreenProps<'PayInvoice'>): ReactElement {
  const {t} = useTranslation();
  const failureText = useFailureText();
  const dispatch = useAppDispatch();
  const {id} = route.params;
  const [createLink, {data: link, error, isSuccess, isError}] =
    useCreatePaymentLinkMutation();
  const retry = (): void => void createLink({id});
  const leave = (): void => navigation.popTo('InvoiceDetail', {id});

  useEffect(() => {
    void createLink({id});
    // However the payer leaves, only the server knows whether they paid.
    return () => void dispatch(serverApi.util.invalidateTags(['invoices']));
  }, [createLink, dispatch, id]);

  if (isSuccess) {
    return <PaymentPage link={link} onReturn={leave} onRetry={retry} />;
  }
  if (!isError) return <Spinner />;
  return toFailure(error).status === 409 ? (
    <EmptyState
      icon="credit-card-off-outline"
      title={t('fees.pay.unavailable')}
      message={failureText(error)}
      action={{label: t('general.close'), onPress: leave}}
    />
  ) : (
    <FailureState error={error} onRetry={retry} />
  );
}
