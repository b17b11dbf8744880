import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;

const permissionsFor =
  Platform.OS === 'ios'
    ? {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]}
    : {
        camera: [ANDROID.CAMERA],
        // The user may grant only the approximate one, which will do.
        location: [
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

/** Shows the system's question, unless the user has settled it before. */
export async function mayUse(
  feature: keyof typeof permissionsFor,
): Promise<boolean> {
  const statuses = await requestMultiple([...permissionsFor[feature]]);
  return Object.values(statuses).includes('granted');
}
