import 'react-native-get-random-values';

// Hermes has no `crypto`: the import above installs this much of it.
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

export function randomBytes(length: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(length));
}
