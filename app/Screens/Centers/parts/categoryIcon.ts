import type {Category} from '@sanh/common/directory/models';
import type {GlyphName} from '../../../Components/display/Glyph';
import type {Guide} from '../../../Services/Directory/guide';

/** Staff give a category no icon, so its English name picks one: the first that fits. */
const ICONS: [RegExp, GlyphName][] = [
  [/restroom|toilet/, 'human-male-female'],
  [/\batms?\b|currency/, 'cash'],
  [/\bbank/, 'bank-outline'],
  [/motorcycle|motorbike/, 'moped-outline'],
  [/parking|car park/, 'parking'],
  [/elevator|\blifts?\b/, 'elevator-passenger-outline'],
  [/escalator/, 'escalator'],
  [/information|reception|customer/, 'information-outline'],
  [/charging/, 'ev-station'],
  [/first aid|clinic|dentist/, 'medical-bag'],
  [/drinking water/, 'water-outline'],
  [/taxi/, 'taxi'],
  [/smoking/, 'smoking'],
  [/baby|nursing/, 'baby-carriage'],
  [/pharmac/, 'pill'],
  [/coffee|caf[eé]/, 'coffee-outline'],
  [/^drink|\btea\b|juice/, 'cup-outline'],
  [/bakery|pastry|dessert|ice cream/, 'cupcake'],
  [/grocer|market|convenience|food store/, 'cart-outline'],
  [/dining|restaurant|\bfood/, 'silverware-fork-knife'],
  [/shoe/, 'shoe-sneaker'],
  [/watch/, 'watch'],
  [/jewel/, 'diamond-stone'],
  [/optic|eyewear/, 'glasses'],
  [/fashion|cloth/, 'hanger'],
  [/beauty|cosmetic|health/, 'spa-outline'],
  [/tech|electronic|phone|computer/, 'cellphone'],
  [/\bpets?\b/, 'paw'],
  [/book/, 'book-open-variant-outline'],
  [/\bhome\b|furniture/, 'sofa-outline'],
  [/kids|\btoy|child/, 'teddy-bear'],
  [/\bsport|fitness/, 'dumbbell'],
  [/cinema|movie/, 'movie-open-outline'],
  [/entertainment|leisure|game/, 'gamepad-variant-outline'],
  [/facilit|amenit/, 'sign-direction'],
  [/service/, 'room-service-outline'],
];

const known = new WeakMap<Category, GlyphName>();

export function categoryIcon(guide: Guide, id?: string | null): GlyphName {
  const category = guide.category(id);
  if (!category) return 'storefront-outline';
  const icon =
    known.get(category) ??
    ICONS.find(([words]) => words.test(category.nameEn.toLowerCase()))?.[1] ??
    categoryIcon(guide, category.parentId);
  known.set(category, icon);
  return icon;
}
