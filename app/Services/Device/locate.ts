import Geolocation from '@react-native-community/geolocation';
import {MINUTE} from '@sanh/common/rules/dates';
import type {Asked, Coordinates} from '../../Models/Device';
import {PATIENCE} from './patience';
import {mayUse} from './permissions';

export async function locate(): Promise<Asked<Coordinates>> {
  if (!(await mayUse('location'))) return {outcome: 'denied'};

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
  });
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) => {
        const value = {lat: coords.latitude, lng: coords.longitude};
        resolve({outcome: 'granted', value});
      },
      error => reject(new Error(error.message)),
      {enableHighAccuracy: false, timeout: PATIENCE, maximumAge: MINUTE},
    );
  });
}
