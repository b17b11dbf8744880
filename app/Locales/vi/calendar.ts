import type {TranslationsType} from 'react-native-paper-dates';

/** The calendar library ships English but no Vietnamese. */
export const calendar: TranslationsType = {
  save: 'Chọn',
  selectSingle: 'Chọn ngày',
  selectMultiple: 'Chọn các ngày',
  selectRange: 'Chọn khoảng thời gian',
  notAccordingToDateFormat: pattern => `Ngày phải có dạng ${pattern}`,
  mustBeHigherThan: date => `Phải sau ngày ${date}`,
  mustBeLowerThan: date => `Phải trước ngày ${date}`,
  mustBeBetween: (start, end) => `Phải từ ngày ${start} đến ngày ${end}`,
  dateIsDisabled: 'Không chọn được ngày này',
  previous: 'Tháng trước',
  next: 'Tháng sau',
  typeInDate: 'Nhập ngày',
  pickDateFromCalendar: 'Chọn ngày trên lịch',
  close: 'Đóng',
  minute: 'Phút',
  hour: 'Giờ',
};
