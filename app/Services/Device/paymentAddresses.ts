import type {PaymentViewProps} from '../../Models/Device';

type Addresses = Pick<PaymentViewProps, 'url' | 'returnUrl' | 'allowedOrigins'>;

const WEB_ADDRESS = /^(https?:\/\/[^/?#]+)([^?#]*)/i;
const DEFAULT_PORT = /^(https:.+):443$|^(http:.+):80$/;
const EMPTY_FRAME = /^about:(blank|srcdoc)$/;

// React Native's `URL` normalises nothing, and lets a query into its `origin`.
function parse(address: string): {origin: string; path: string} {
  const [, origin = '', path = ''] = WEB_ADDRESS.exec(address) ?? [];
  return {origin: origin.toLowerCase().replace(DEFAULT_PORT, '$1$2'), path};
}

/** What to do with an address that the payment page is about to open. */
export function judgeAddress(
  address: string,
  {url, returnUrl, allowedOrigins}: Addresses,
): 'load' | 'return' | 'block' {
  if (EMPTY_FRAME.test(address)) return 'load';
  const {origin, path} = parse(address);
  if (!origin) return 'block';

  const end = parse(returnUrl);
  if (origin === end.origin && path === end.path) return 'return';
  const allowed = [url, returnUrl, ...allowedOrigins].map(parse);
  return allowed.some(each => each.origin === origin) ? 'load' : 'block';
}
