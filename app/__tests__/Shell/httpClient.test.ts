import {sessionEndpoints} from '@sanh/common/accounts/sessionEndpoints';
import {createHttpClient} from '../../Services/Network/httpClient';

const failureOf = send =>
  createHttpClient('https://sanh.example', {}, send)
    .call(sessionEndpoints.me, {}, 'token')
    .catch(error => error.failure);

test.each([
  [
    423,
    '{"code":"account_locked","message":"","lockedUntil":"2027-01-07T03:15:00Z"}',
    {code: 'account_locked', lockedUntil: '2027-01-07T03:15:00Z'},
  ],
  [409, '{"code":"from_a_newer_server","message":""}', {code: 'internal'}],
  [502, '<h1>Bad Gateway</h1>', {code: 'unreachable'}],
  [200, '<h1>Wi-Fi login</h1>', {code: 'unreachable'}],
  [401, '<h1>Proxy login</h1>', {code: 'unreachable'}],
])('reads %d %s', async (status, body, failure) => {
  expect(
    await failureOf(async () => new Response(body, {status})),
  ).toMatchObject({...failure, status});
});

test('a call times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const settled = jest.fn();
  void failureOf(
    (_, {signal}) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  ).then(settled);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith({code: 'timeout'});
});
