import type {Language} from '@sanh/common/accounts/models';
import english from 'number-to-words';
import {doReadNumber, ReadingConfig} from 'read-vietnamese-number';

const inDong = Object.assign(new ReadingConfig(), {
  unit: ['đồng'],
  units: [[], ['nghìn'], ['triệu'], ['tỷ']],
  fourToneText: 'bốn',
});

export function amountInWords(amount: number, language: Language): string {
  const words =
    language === 'vi'
      ? doReadNumber(String(amount), inDong)
      : `${english.toWords(amount).replaceAll(',', '')} Vietnamese dong`;
  return words.charAt(0).toUpperCase() + words.slice(1);
}
