import {API_ROOT, hasBody, pathFields, type Endpoint} from './endpoint';

export interface WireRequest {
  /** With its query string. */
  path: string;
  body?: string;
}

/** Spreads a call's flat input over the path and the query string or body. */
export function wireRequest(
  endpoint: Endpoint,
  input: Record<string, unknown>,
): WireRequest {
  const encoded = (key: string): string =>
    encodeURIComponent(String(input[key]));
  const path =
    API_ROOT +
    endpoint.path.replace(/:(\w+)/g, (_, key: string) => encoded(key));
  const inPath = pathFields(endpoint);
  const rest = Object.keys(input).filter(
    key => !inPath.includes(key) && input[key] !== undefined,
  );

  if (hasBody(endpoint)) {
    const fields = Object.fromEntries(rest.map(key => [key, input[key]]));
    return {path, body: JSON.stringify(fields)};
  }
  const query = rest.map(key => `${key}=${encoded(key)}`).join('&');
  return {path: query ? `${path}?${query}` : path};
}
