import {systemClock} from '@sanh/common/rules/dates';
import {AppRegistry} from 'react-native';
import {createApp} from './App';
import {name} from './app.json';
import {createPhoneDevice} from './Services/Device/phoneDevice';
import {createHttpClient} from './Services/Network/httpClient';
import {createLiveChannel} from './Services/Network/liveChannel';

// babel.config.js checks this setting and inlines it.
const serverUrl = process.env.SANH_SERVER_URL;
const device = createPhoneDevice(serverUrl);

const App = createApp({
  serverUrl,
  device,
  clock: systemClock,
  client: createHttpClient(serverUrl, device.files),
  openChannel: client => createLiveChannel(serverUrl, client),
});

AppRegistry.registerComponent(name, () => App);
