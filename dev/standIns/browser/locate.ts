import {SECOND} from '@sanh/common/rules/dates';
import type {Asked, Coordinates} from '../../../app/Models/Device';
import {switches} from '../switches';

export function locate(): Promise<Asked<Coordinates>> {
  if (switches.get().locationDenied) {
    return Promise.resolve({outcome: 'denied'});
  }
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({coords: {latitude: lat, longitude: lng}}) =>
        resolve({outcome: 'granted', value: {lat, lng}}),
      error => {
        if (error.code === error.PERMISSION_DENIED) {
          resolve({outcome: 'denied'});
        } else {
          reject(new Error(error.message));
        }
      },
      {timeout: 15 * SECOND},
    );
  });
}
