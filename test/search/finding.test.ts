import {describe, expect, it} from 'vitest';
import {highlight, search} from '../../app/Search';
import {index, namesFor} from './mall';

describe('the first result', () => {
  it.each([
    ['dong ho hoa binh', 'Đồng Hồ Hoà Bình'],
    ['đồng hồ hòa bình', 'Đồng Hồ Hoà Bình'],
    ['Ðồng Hồ'.normalize('NFD'), 'Đồng Hồ Hoà Bình'],
    ['dồng hồ', 'Đồng Hồ Hoà Bình'],
    ['hoa binh dong ho', 'Đồng Hồ Hoà Bình'],
    ['hoa hòa bình', 'Hoa Hoà Bình'],
    ['hoạ hòa bình', 'Họa Hoà Bình'],
    ['bơ', 'Bơ Dì Đông'],
    ['tóc qu', 'Tóc Quốc Vân'],
    ['  STARB ', 'Starbucks'],
    ['star bucks', 'Starbucks'],
    ['star bu', 'Starbucks'],
    ['pizzahut', 'Pizza Hut'],
    ['pizzahutex', 'Pizza Hut Express'],
    ['high cof', 'Highlands Coffee'],
    ['mcdonalds', "McDonald's"],
    ['hm', 'H&M'],
    ['h and m', 'H&M'],
    ['mẹ và bé', 'Mẹ & Bé'],
    ['marks & spencer', 'Marks and Spencer'],
    ['áo dài mĩ quí', 'Áo Dài Mỹ Quý'],
    ['banh my ut li', 'Bánh Mì Út Lý'],
    ['海底', '海底捞'],
    ['捞', '海底捞'],
    ['비빔', '본죽 비빔밥'],
    ['ТЕРЕМ', 'Теремок'],
    ['%', '% Arabica'],
    ['nvs', 'Nhà vệ sinh nữ'],
    ['kim diem shoe store', 'Giày Kim Diễm'],
    ['tạp hoá kim diem', 'Giấy Kim Diễm'],
    ['giày nike', 'Nike'],
    ['nike sne', 'Nike'],
    ['nike s', 'Nike'],
    ['quanao', 'Áo Dài Mỹ Quý'],
  ])('for %j is %s, with no correction', (query, name) => {
    const {hits, correction} = search(index, query, 10);
    expect(hits[0]?.name).toBe(name);
    expect(correction).toBeUndefined();
  });

  it.each([
    ['traf suwax', 'Gong Cha', 'telex', 'trà sữa'],
    ['giaays', 'Giấy Kim Diễm', 'telex', 'giấy'],
    ['ddoofng hoof', 'Đồng Hồ Hoà Bình', 'telex', 'đồng hồ'],
    ['awn vawtj', 'Ăn Vặt Cô Ba', 'telex', 'ăn vặt'],
    ['pho73', 'Phở Ông Thuỷ', 'vni', 'phở'],
    ['pho61 o6ng', 'Phố Ông Thủy', 'vni', 'phố ông'],
    ['statbucks', 'Starbucks', 'typo', 'starbucks'],
    ['tsarbu', 'Starbucks', 'typo', 'starbucks'],
    ['pizza hit', 'Pizza Hut', 'typo', 'pizza hut'],
    ['dong ho hao binh', 'Đồng Hồ Hoà Bình', 'typo', 'dong ho hoa binh'],
    ['đồng hồ hoà bìhn', 'Đồng Hồ Hoà Bình', 'typo', 'đồng hồ hòa bình'],
    ['restrom', 'Nhà vệ sinh nữ', 'typo', 'restroom'],
    ['pizza hut tầng 3', 'Pizza Hut', 'shortened', 'pizza hut'],
    ['wc ở đâu', 'Nhà vệ sinh nữ', 'shortened', 'wc'],
    ['sámung', 'Samsung', 'keyboard', 'samsung'],
    ['stábuck', 'Starbucks', 'keyboard', 'starbucks'],
    ['ưátón', 'Watsons', 'keyboard', 'watsons'],
    ['bôk city', 'Book City', 'keyboard', 'book city'],
    ['bủgẻ king', 'Burger King', 'keyboard', 'burger king'],
    ['the cofê hóue', 'The Coffee House', 'keyboard', 'the coffee house'],
  ])('for %j is %s, read as %s for %j', (query, name, kind, text) => {
    const {hits, correction} = search(index, query, 10);
    expect(hits[0]?.name).toBe(name);
    expect(correction).toEqual({kind, text});
  });
});

describe('the whole list', () => {
  it.each([
    ['giày', ['Giày Kim Diễm', 'Adidas', 'Nike', 'Giấy Kim Diễm']],
    ['giấy', ['Giấy Kim Diễm', 'Giày Kim Diễm', 'Adidas', 'Nike']],
    ['mart', ['Martin', 'WinMart']],
    [
      'coffee',
      [
        'Highlands Coffee',
        'The Coffee House',
        '% Arabica',
        'Gong Cha',
        'Starbucks',
      ],
    ],
    [
      'cà phê',
      [
        '% Arabica',
        'Gong Cha',
        'Highlands Coffee',
        'Starbucks',
        'The Coffee House',
      ],
    ],
    ['sneakers', ['Adidas', 'Giày Kim Diễm', 'Nike']],
    [
      'noodles',
      ['Mr Noodles', 'Phở Ông Thuỷ', 'Теремок', '본죽 비빔밥', '海底捞'],
    ],
    ['L2-03', ['Nike', 'Starbucks']],
    ['l2 03', ['Nike', 'Starbucks']],
    ['l203', ['Nike', 'Starbucks']],
    ['b1', ['Starbucks', 'Nhà vệ sinh nữ']],
    ['vuhepike', []],
    ['kbgpdw qyzypu', []],
    ['?!', []],
    ['ooooooo', []],
    ['house qyzypu', []],
    ['constructor __proto__', []],
  ])('for %j is %j', (query, names) => {
    expect(namesFor(query)).toEqual(names);
  });
});

it('reads no more than the first 200 characters', () => {
  expect(namesFor(`adidas${' '.repeat(194)}nonsense`)).toEqual(['Adidas']);
  expect(namesFor('hoa '.repeat(500))).toEqual([]);
});

describe('what matched', () => {
  const firstHit = query => search(index, query, 1).hits[0];
  const marked = hit =>
    highlight(hit).map(({start, end}) => hit.name.slice(start, end));

  it.each([
    ['dong ho h', ['Đồng Hồ H']],
    ['binh dong', ['Đồng', 'Bình']],
    ['inmar', ['inMar']],
    ['pizzah', ['Pizza H']],
    ['mcdonalds', ["McDonald's"]],
    ['hm', ['H&M']],
    ['mi qui', ['Mỹ Quý']],
    ['phowr', ['Phở']],
    ['statbucks', ['Starbucks']],
    ['kim diem shoe store', ['Kim Diễm']],
    ['비빔', ['비빔']],
    ['sneakers', []],
  ])('%j marks %j of the name', (query, pieces) => {
    expect(marked(firstHit(query))).toEqual(pieces);
  });

  it('keeps a decomposed letter with its marks', () => {
    const hit = {name: 'Phở Bò'.normalize('NFD'), words: ['pho']};
    expect(marked(hit)).toEqual(['Phở'.normalize('NFD')]);
  });

  it('names the category or the unit', () => {
    expect(firstHit('wc').categoryId).toBe('toilets');
    expect(firstHit('thời trang').categoryId).toBe('fashion');
    expect(firstHit('l203').unitCode).toBe('L2-03');
  });
});
