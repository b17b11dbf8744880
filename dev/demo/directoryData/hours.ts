import {WEEKDAYS, type Schedule} from '@sanh/common/directory/hours';
import {addDays, type IsoDate} from '@sanh/common/rules/dates';

/** Every fourth center keeps special hours today, so that the notice shows. */
export function demoSchedule(centerIndex: number, today: IsoDate): Schedule {
  return {
    hours: WEEKDAYS.map(weekday =>
      weekday === 0 || weekday === 6
        ? {weekday, open: '09:00', close: '22:30'}
        : {weekday, open: '09:30', close: '22:00'},
    ),
    specialHours: [
      {
        date: addDays(today, centerIndex % 4 === 0 ? 0 : 5),
        open: '09:00',
        close: '00:00',
        note: 'Đêm hội mua sắm, mở cửa đến nửa đêm',
      },
      {date: addDays(today, 24), note: 'Bảo trì hệ thống điện toàn tòa nhà'},
    ],
  };
}
