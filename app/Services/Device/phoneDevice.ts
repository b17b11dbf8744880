import Clipboard from '@react-native-clipboard/clipboard';
import {language} from '@sanh/common/accounts/models';
import {Linking} from 'react-native';
import {getUniqueId} from 'react-native-device-info';
import {findBestLanguageTag} from 'react-native-localize';
import type {Device} from '../../Models/Device';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {createLinks} from './links';
import {locate} from './locate';
import {PaymentView} from './PaymentView';
import {PdfView} from './PdfView';
import {photos} from './photos';
import {randomBytes} from './randomBytes';
import {createSecureStore} from './secureStore';
import {createStorage} from './storage';

export function createPhoneDevice(serverUrl: string): Device {
  return {
    storage: createStorage('sanh'),
    secureStore: createSecureStore(createStorage('installation')),
    connectivity: createConnectivity(serverUrl),
    photos,
    files,
    links: createLinks(),
    PdfView,
    PaymentView,
    id: getUniqueId,
    preferredLanguage: () =>
      findBestLanguageTag(language.options)?.languageTag ?? 'vi',
    randomBytes,
    locate,
    openSystemSettings: () => Linking.openSettings(),
    copyText: text => Clipboard.setString(text),
  };
}
