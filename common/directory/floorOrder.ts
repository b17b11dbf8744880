import {compareVietnamese, fold} from '../rules/vietnamese';

const ROOF = 1_000;
const UNKNOWN = 2_000;

/** How high a floor is, read from labels such as `B2`, `Hầm 1`, `G` or `Tầng 3`. */
function levelOf(label: string): number {
  const words = fold(label).replace(/^tang\s*/, '');
  const [, digits, suffix] = /(\d+)([a-z]?)/.exec(words) ?? [];
  const number = Number(digits ?? 1) + (suffix ? 0.5 : 0);

  if (/^(b|h|ham|basement|-)\s*(\d|$)/.test(words)) return -number;
  if (/^(lg|lower ground)/.test(words)) return -number / 10;
  if (/^(gf?$|ground|tret)/.test(words)) return 0;
  if (/^(ug|upper ground|m$|mezzanine|lung)/.test(words)) return 0.5;
  if (/^(rf?$|roof|(san )?thuong|mai)/.test(words)) return ROOF;
  return digits ? number : UNKNOWN;
}

/** From the lowest to the highest: B2, B1, G, L1, L2, L10. */
export function compareFloors(a: {label: string}, b: {label: string}): number {
  return (
    levelOf(a.label) - levelOf(b.label) || compareVietnamese(a.label, b.label)
  );
}
