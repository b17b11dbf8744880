export function asJpegName(name: string): string {
  return `${name.replace(/\.\w+$/, '')}.jpg`;
}
