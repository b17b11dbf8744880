import {checkInput} from '@sanh/common/api/problems';
import {compareFloors} from '@sanh/common/directory/floorOrder';
import {
  hoursOn,
  openState,
  specialHoursInput,
  storeSchedule,
  WEEKDAYS,
  weeklyHoursInput,
} from '@sanh/common/directory/hours';
import {expect, test} from 'vitest';

const [FRIDAY, SATURDAY, SUNDAY] = ['2027-01-08', '2027-01-09', '2027-01-10'];
const daily = (open, close) =>
  WEEKDAYS.map(weekday => ({weekday, open, close}));
const schedule = (hours, ...specialHours) => ({hours, specialHours});
const at = (hours, date, time) => openState(hours, {date, time});

test('Friday 09:00–02:00 is open on Saturday at 01:30, though Saturday is closed', () => {
  const hours = schedule([{weekday: 5, open: '09:00', close: '02:00'}], {
    date: SATURDAY,
    note: '',
  });
  expect(at(hours, SATURDAY, '01:30')).toEqual({
    status: 'open',
    closesAt: '02:00',
  });
  expect(at(hours, SATURDAY, '02:00')).toEqual({
    status: 'closed',
    opens: {date: '2027-01-15', time: '09:00'},
  });
  expect(at(hours, FRIDAY, '01:30')).toEqual({
    status: 'closed',
    opens: {date: FRIDAY, time: '09:00'},
  });
});

test('special hours of 09:00–17:00 are closed at 18:00', () => {
  const hours = schedule(daily('09:00', '22:00'), {
    date: FRIDAY,
    open: '09:00',
    close: '17:00',
    note: 'Tất niên',
  });
  expect(at(hours, FRIDAY, '16:59')).toEqual({
    status: 'open',
    closesAt: '17:00',
  });
  expect(at(hours, FRIDAY, '18:00')).toEqual({
    status: 'closed',
    opens: {date: SATURDAY, time: '09:00'},
  });
});

test('a special day without times is closed, and is skipped as the next opening', () => {
  const hours = schedule(daily('09:00', '22:00'), {
    date: SATURDAY,
    note: 'Tết',
  });
  expect(hoursOn(hours, SATURDAY)).toEqual({times: null, note: 'Tết'});
  expect(at(hours, FRIDAY, '22:00').opens).toEqual({
    date: SUNDAY,
    time: '09:00',
  });
});

test('weekday 0 is Sunday', () => {
  expect(
    at(schedule([{weekday: 0, open: '09:00', close: '22:00'}]), SUNDAY, '09:00')
      .status,
  ).toBe('open');
});

test('a center without hours is neither open nor closed', () => {
  expect(at(schedule([]), FRIDAY, '12:00')).toEqual({status: 'unknown'});
});

test('a place that never shuts has no closing time', () => {
  expect(at(schedule(daily('00:00', '00:00')), FRIDAY, '23:59')).toEqual({
    status: 'open',
    closesAt: null,
  });
});

test("a store's hours replace its center's week, but not its special days", () => {
  const center = schedule(daily('09:00', '22:00'), {
    date: SATURDAY,
    note: 'Tết',
  });
  const cafe = storeSchedule(center, {hours: daily('07:00', '23:00')});
  expect(at(cafe, FRIDAY, '07:30').status).toBe('open');
  expect(at(cafe, SATURDAY, '12:00').status).toBe('closed');
  expect(at(storeSchedule(center, {hours: []}), FRIDAY, '07:30').status).toBe(
    'closed',
  );
});

test('hours are read as people type them, once for each day', () => {
  const monday = {weekday: 1, open: '9h30', close: '24:00'};
  expect(weeklyHoursInput.parse([monday])).toEqual([
    {weekday: 1, open: '09:30', close: '00:00'},
  ]);
  expect(checkInput(weeklyHoursInput, [monday, monday]).problems).toEqual({
    '': {code: 'repeated'},
  });
  expect(
    checkInput(specialHoursInput, [{date: FRIDAY, open: '9'}]).problems,
  ).toEqual({'0.close': {code: 'required'}});
});

test.each([
  [['B2', 'B1', 'LG', 'G', 'M', 'L1', 'L2', 'L2A', 'L10', 'Roof']],
  [['Hầm 2', 'Tầng hầm 1', 'Trệt', 'Tầng 1', 'Lầu 2', 'Tầng 10', 'Sân thượng']],
])('floors run from the lowest to the highest: %j', labels => {
  const floors = labels.map(label => ({label}));
  expect(floors.toReversed().sort(compareFloors)).toEqual(floors);
});
