import type {UserContext} from '@sanh/server/platform/context';
import {uploadFile} from '@sanh/server/platform/files/uploadFile';
import sharp from 'sharp';

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => draw(index)).join('');
}

const scenes = {
  leak: `
    <path d="M420 220q-40 120 5 200t75 20q50-110 20-220z" fill="#C9B99C"/>
    <rect x="170" y="80" width="460" height="150" rx="24" fill="#FAFAFA" stroke="#B9BCC4" stroke-width="4"/>
    ${repeat(3, row => `<rect x="200" y="${175 + row * 14}" width="400" height="6" rx="3" fill="#9DA2AE"/>`)}
    <circle cx="590" cy="115" r="7" fill="#43B66B"/>
    ${repeat(3, drop => `<path d="M470 ${245 + drop * 60}q-26 40 0 42q26-2 0-42z" fill="#4C9BE0"/>`)}
    <ellipse cx="440" cy="555" rx="170" ry="22" fill="#A9CDEB"/>
    <path d="M405 440h130l-16 115h-98z" fill="#D9534A"/>`,
  shutter: `
    <rect x="110" y="50" width="580" height="450" fill="#33364A"/>
    <g transform="rotate(3 400 60)">
      ${repeat(10, slat => `<rect x="125" y="${70 + slat * 27}" width="565" height="24" rx="5" fill="#B7BCC8"/>`)}
    </g>
    <path d="M110 500V70h580v430" fill="none" stroke="#6F7486" stroke-width="28"/>
    <rect x="90" y="30" width="620" height="66" rx="8" fill="#2F7A55"/>`,
};

export type Scene = keyof typeof scenes;

/** Draws a photo, uploads it as this user, and gives its URL. */
export async function uploadPhoto(
  ctx: UserContext,
  scene: Scene,
): Promise<string> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
      <rect width="800" height="600" fill="#E9DFCC"/>
      <rect y="500" width="800" height="100" fill="#B08D68"/>
      ${scenes[scene]}
    </svg>`;
  const {url} = await uploadFile(ctx, {kind: 'photo'}, async () => ({
    name: `${scene}.jpg`,
    bytes: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
  }));
  return url;
}
