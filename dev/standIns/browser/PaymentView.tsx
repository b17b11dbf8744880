import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {PaymentViewProps} from '../../../app/Models/Device';
import {judgeAddress} from '../../../app/Services/Device/paymentAddresses';
import {switchedFetch} from './switchedNetwork';

export function PaymentView({
  onLoad,
  onReturn,
  onError,
  ...addresses
}: PaymentViewProps): ReactElement | null {
  const {url} = addresses;
  const [reachedUrl, setReachedUrl] = useState<string>();
  const fail = useEffectEvent(onError);

  // An iframe reports no failure, so the page is tried with a fetch first.
  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    switchedFetch(url, {signal}).then(
      response => (response.ok ? setReachedUrl(url) : fail()),
      () => signal.aborted || fail(),
    );
    return () => controller.abort();
  }, [url]);

  if (reachedUrl !== url) return null;
  return (
    <iframe
      title="Payment"
      data-testid="payment-page"
      src={url}
      style={{flex: 1, width: '100%', border: 0}}
      onLoad={({currentTarget}) => {
        // Only a page of our own origin, as the return page is, can be read.
        const shownUrl = currentTarget.contentDocument?.URL ?? '';
        if (judgeAddress(shownUrl, addresses) === 'return') onReturn();
        else onLoad();
      }}
    />
  );
}
