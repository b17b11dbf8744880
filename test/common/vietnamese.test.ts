import {
  compareVietnamese,
  fold,
  isSyllable,
  letterOf,
  spellWithI,
  withAccents,
} from '@sanh/common/rules/vietnamese';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

describe('fold', () => {
  it.each([
    ['Đồng Hồ Hoà Bình', 'dong ho hoa binh'],
    ['Phở Ông Tâm'.normalize('NFD'), 'pho ong tam'],
    ['Ðại ðức Ɖông', 'dai duc dong'],
    ['Kürtősh Søstrene Straße', 'kurtosh sostrene strasse'],
    ["H&M's L2-03", "h&m's l2-03"],
    ['Теремок 海底捞', 'теремок 海底捞'],
  ])('makes %s into %s', (text, folded) => {
    expect(fold(text)).toBe(folded);
  });
});

describe('compareVietnamese', () => {
  it.each([
    [['An', 'Áo', 'Ăn', 'Âu', 'Dung', 'Đông']],
    [['Ong', 'Ô tô', 'Ơn', 'Út', 'Ưu', 'Zara']],
    [['ma', 'mà', 'mả', 'mã', 'má', 'mạ', 'mai']],
    [['7-Eleven', 'adidas', 'Bà Tư', 'Bata']],
  ])('orders %j', sorted => {
    expect(sorted.toReversed().sort(compareVietnamese)).toEqual(sorted);
  });

  it('orders decomposed text as it does composed text', () => {
    const sorted = ['Ăn', 'Ậc', 'Âm', 'Ba'].map(text => text.normalize('NFD'));
    expect(sorted.toReversed().sort(compareVietnamese)).toEqual(sorted);
  });

  it('agrees with the Unicode collation for Vietnamese', () => {
    const {compare} = new Intl.Collator('vi');
    const text = fc.string({
      unit: fc.constantFrom(...'aàảãáạăắâậdđeêềoôốơởuưữyz '),
      maxLength: 4,
    });
    fc.assert(
      fc.property(text, text, (a, b) => {
        expect(compareVietnamese(a, b)).toBe(compare(a, b));
      }),
      {seed: 1, numRuns: 2000},
    );
  });
});

it.each(
  'trà sữa phở đồng trượt băng quà giày gì giếng hòa hoàng thủy nguyệt mía ốc khỏe rượu'.split(
    ' ',
  ),
)('puts the accents back on %s', word => {
  const accents = [...word].reduce((all, c) => all | letterOf(c).accents, 0);
  expect(isSyllable(fold(word))).toBe(true);
  expect(withAccents(fold(word), accents)).toBe(word);
});

it('takes no foreign word for a syllable', () => {
  expect(['pizza', 'cae', 'star', 'book'].filter(isSyllable)).toEqual([]);
});

it('spells with i only where y and i sound the same', () => {
  expect(['my', 'ky', 'quy', 'thuy', 'may', 'y'].map(spellWithI)).toEqual([
    'mi',
    'ki',
    'qui',
    'thuy',
    'may',
    'y',
  ]);
});
