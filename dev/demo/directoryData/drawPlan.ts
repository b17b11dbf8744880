import sharp from 'sharp';
import {PLAN, type Layout, type Room} from './layouts';

const SHOP_FILLS = ['#E4E3F7', '#FBE9D9', '#DDEFE6', '#F8E1E7', '#DFEBF8'];
const SERVICE_FILL = '#E6E8EE';
const WALL = '#B4B6CF';

function drawUnit({x, y, isService}: Room, index: number): string {
  const fill = isService ? SERVICE_FILL : SHOP_FILLS[index % SHOP_FILLS.length];
  return `<rect x="${x[0] + 3}" y="${y[0] + 3}" width="${x[1] - x[0] - 6}" height="${y[1] - y[0] - 6}" rx="10" fill="${fill}"/>`;
}

/** A railed void with planters and a pair of escalators across it. */
function drawAtrium({x, y, radius}: Layout['atrium']): string {
  const planters = [0, 45, 135, 180, 225, 315].map(
    angle =>
      `<circle cx="86" r="8" fill="#A9D3B4" stroke="none" transform="rotate(${angle})"/>`,
  );
  const escalators = [-14, 14].map(
    middle => `
      <rect x="${middle - 11}" y="-78" width="22" height="156" rx="6" fill="#FFFFFF"/>
      <path d="M${middle} -62V62" stroke-width="14" stroke-dasharray="1.5 7"/>`,
  );
  return `
    <g transform="translate(${x} ${y}) scale(${radius / 100})" stroke-width="2">
      <circle r="100" fill="#FFFFFF"/>
      <circle r="72" fill="#D5EAF5"/>
      ${planters.join('')}${escalators.join('')}
    </g>`;
}

export function drawPlan({units, atrium}: Layout): Promise<Buffer> {
  const {width, height} = PLAN;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke="${WALL}" stroke-width="2.5">
      <rect x="4" y="4" width="${width - 8}" height="${height - 8}" rx="22" fill="#FFFFFF" stroke="#8587AD" stroke-width="8"/>
      ${units.map(drawUnit).join('')}
      ${drawAtrium(atrium)}
    </svg>`;
  return sharp(Buffer.from(svg)).png({compressionLevel: 3}).toBuffer();
}
