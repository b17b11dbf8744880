const EXTENSION = /\.\w{1,8}$/;

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM = 60;

export function extensionOf(name: string): string {
  return EXTENSION.exec(name)?.[0] ?? '';
}

export function asJpegName(name: string): string {
  return `${name.replace(EXTENSION, '')}.jpg`;
}

/** The name, as near as a path and a `file:` URL can both hold it. */
export function asSafeName(name: string): string {
  const stem = Array.from(name.replace(EXTENSION, ''))
    .slice(0, MAX_STEM)
    .join('')
    .replace(/[/\\:*?"<>|%#]/g, '-')
    .replace(/^[.\s]+/, '');
  return (stem || 'sanh') + extensionOf(name);
}
