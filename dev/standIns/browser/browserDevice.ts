import type {Device} from '../../../app/Models/Device';
import {switches} from '../switches';
import {connectivity} from './connectivity';
import {files} from './files';
import {links} from './links';
import {locate} from './locate';
import {PaymentView} from './PaymentView';
import {PdfView} from './PdfView';
import {photos} from './photos';
import {secureStore} from './secureStore';
import {storage} from './storage';

const ID_KEY = 'sanh.dev.deviceId';

function deviceId(): Promise<string> {
  const id = localStorage.getItem(ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(ID_KEY, id);
  return Promise.resolve(id);
}

/** Acts as a user who goes to the phone's settings and allows everything. */
function allowEverything(): Promise<void> {
  switches.set({
    cameraDenied: false,
    galleryDenied: false,
    locationDenied: false,
  });
  return Promise.resolve();
}

/** A browser in the part of the phone, for the preview and the journeys. */
export function createBrowserDevice(): Device {
  return {
    storage,
    secureStore,
    connectivity,
    photos,
    files,
    links,
    PdfView,
    PaymentView,
    id: deviceId,
    preferredLanguage: () =>
      navigator.language.startsWith('en') ? 'en' : 'vi',
    randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    locate,
    openSystemSettings: allowEverything,
    copyText: text => void navigator.clipboard.writeText(text),
  };
}
