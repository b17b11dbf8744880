import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import type {PaymentViewProps} from '../../Models/Device';
import {PATIENCE} from './patience';
import {judgeAddress} from './paymentAddresses';

type Ending = 'onReturn' | 'onError';

/**
 * The library matches this list by prefix and hands what fails it to other
 * apps. So everything passes here, and `judgeAddress` decides.
 */
const ANY_ORIGIN = ['*'];

export function PaymentView(props: PaymentViewProps): ReactElement {
  return <PaymentPage key={props.url} {...props} />;
}

function PaymentPage(props: PaymentViewProps): ReactElement | null {
  const [uri, setUri] = useState(props.url);
  const [loaded, setLoaded] = useState(false);
  const [ending, setEnding] = useState<Ending>();
  const announce = useEffectEvent((how: Ending) => props[how]());

  useEffect(() => {
    if (ending) announce(ending);
  }, [ending]);

  useEffect(() => {
    if (loaded || ending) return;
    const timer = setTimeout(() => setEnding('onError'), PATIENCE);
    return () => clearTimeout(timer);
  }, [loaded, ending]);

  // One cause can raise several events, and the first one counts.
  const end = (how: Ending): void => setEnding(first => first ?? how);
  const fail = (): void => end('onError');

  function admit(address: string, isTopFrame = true): boolean {
    const verdict = judgeAddress(address, props);
    if (verdict === 'return') end('onReturn');
    if (verdict === 'block' && isTopFrame) fail();
    return verdict === 'load';
  }

  if (ending) return null;
  return (
    <WebView
      source={{uri}}
      incognito
      allowsLinkPreview={false}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({url, isTopFrame}) =>
        admit(url, isTopFrame)
      }
      // Android asks nothing about a POST, and goes ahead if the answer is slow.
      onLoadStart={({nativeEvent}) => admit(nativeEvent.url)}
      onOpenWindow={({nativeEvent: {targetUrl}}) => {
        if (admit(targetUrl)) setUri(targetUrl);
      }}
      onLoad={() => {
        setLoaded(true);
        props.onLoad();
      }}
      onError={fail}
      onHttpError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
