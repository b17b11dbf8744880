import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RecordLink} from '@sanh/common/inbox/notification';
import {useCallback} from 'react';
import type {Routes} from './routes';

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

const screenOf = {
  lease: 'LeaseDetail',
  invoice: 'InvoiceDetail',
  request: 'RequestDetail',
  brand: 'BrandDetail',
  thread: 'Thread',
} as const satisfies Record<RecordLink['type'], keyof Routes>;

/** Opens the record that a notification is about. */
export function useOpenLink(): (link: RecordLink) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({type, id}) => navigation.navigate(screenOf[type], {id}),
    [navigation],
  );
}
