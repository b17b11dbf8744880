import {Linking} from 'react-native';
import {createLinks} from '../../Services/Device/links';

test('each link that launches the app is reported once', async () => {
  const links = createLinks();
  const reported = [];
  for (const launch of [null, 'sanh://a', 'sanh://a', 'sanh://b']) {
    Linking.getInitialURL.mockResolvedValue(launch);
    links.subscribe(url => reported.push(url));
    await Linking.getInitialURL();
  }
  expect(reported).toEqual(['sanh://a', 'sanh://b']);
});
