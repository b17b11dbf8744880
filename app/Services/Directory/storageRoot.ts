/** Where the phone keeps one kind of thing for one server's directory. */
export function storageRoot(
  serverUrl: string,
  kind: 'copy' | 'pictures' | 'habits',
): string {
  return `directory/${encodeURIComponent(serverUrl)}/${kind}/`;
}
