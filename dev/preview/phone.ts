import {systemClock} from '@sanh/common/rules/dates';
import {AppRegistry} from 'react-native';
import {createApp} from '../../app/App';
import {createHttpClient} from '../../app/Services/Network/httpClient';
import {createLiveChannel} from '../../app/Services/Network/liveChannel';
import {createBrowserDevice} from '../standIns/browser/browserDevice';
import {
  openSwitchedSocket,
  switchedFetch,
} from '../standIns/browser/switchedNetwork';

// The preview passes /api on to the server.
const serverUrl = location.origin;
const device = createBrowserDevice();

const App = createApp({
  serverUrl,
  device,
  clock: systemClock,
  client: createHttpClient(serverUrl, device.files, switchedFetch),
  openChannel: client =>
    createLiveChannel(serverUrl, client, openSwitchedSocket),
});

AppRegistry.registerComponent('Sanh', () => App);
AppRegistry.runApplication('Sanh', {rootTag: document.getElementById('phone')});
