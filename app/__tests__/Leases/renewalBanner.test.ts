import {screen} from '@testing-library/react-native';
import {aUser} from '../support/phone';
import {aLease, openLease} from '../support/leases';

test.each([
  ['2027-01-07T16:59:59Z', undefined],
  ['2027-01-07T17:00:00Z', 'Ends in 90 days, on 08/04/2027'],
  ['2027-04-08T16:00:00Z', 'Ends today'],
])(
  "at %s the banner, by the operator's calendar, is %s",
  async (instant, title) => {
    jest.setSystemTime(new Date(instant));
    await openLease(aUser('tenant'), aLease({endDate: '2027-04-08'}));
    expect(screen.getByText('Key terms')).toBeOnTheScreen();
    expect(screen.queryByText(/^Ends /)?.props.children).toBe(title);
  },
);
