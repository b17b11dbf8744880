import {brandEndpoints} from '@sanh/common/brands/endpoints';
import {inboxEndpoints} from '@sanh/common/inbox/endpoints';
import {MINUTE} from '@sanh/common/rules/dates';
import {fireEvent, screen} from '@testing-library/react-native';
import {press} from '../support/gestures';
import {aUser, createPhone, wait} from '../support/phone';
import {POLL_INTERVAL} from '../support/pollingChannel';

test("a notification shows in the reader's language, and opens its record", async () => {
  const phone = createPhone();
  await phone.launchAs(aUser('tenant', {language: 'vi'}));
  const notification = {
    id: 'n1',
    read: false,
    link: {type: 'brand', id: 'b1'},
    titleVi: 'Đã được duyệt',
    titleEn: 'Approved',
  };
  phone.client.on(inboxEndpoints.notifications, {items: [notification]});
  await wait(POLL_INTERVAL);

  expect(screen.getByText('Đã được duyệt')).toBeOnTheScreen();
  await press('Xem');
  expect(phone.client.inputsOf(brandEndpoints.get)).toEqual([{id: 'b1'}]);
  expect(phone.client.inputsOf(inboxEndpoints.markRead)).toEqual([{id: 'n1'}]);
});

test("a half-written notice outlasts an idle lock, and is its writer's alone", async () => {
  const phone = createPhone();
  const writer = aUser('staff');
  async function titleFieldAs(user) {
    await phone.launchAs(user);
    fireEvent.press(screen.getByText('Inbox'));
    await wait(100);
    await press('New notice');
    return screen.getByLabelText('Title in Vietnamese');
  }

  fireEvent.changeText(await titleFieldAs(writer), 'Diễn tập');
  jest.setSystemTime(Date.now() + 30 * MINUTE);
  await wait(MINUTE);
  expect(screen.queryByLabelText('Title in Vietnamese')).toBeNull();

  screen.unmount();
  expect(await titleFieldAs(aUser('staff'))).toHaveDisplayValue('');
  screen.unmount();
  expect(await titleFieldAs(writer)).toHaveDisplayValue('Diễn tập');
});
