import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type {TabRoutes} from './routes';

type Params<Tab extends keyof TabRoutes> = Partial<NonNullable<TabRoutes[Tab]>>;

/** What a tab shows is kept in its route, so that Home can link to it. */
export function useTabParams<Tab extends keyof TabRoutes>(): [
  Params<Tab>,
  (changes: Params<Tab>) => void,
] {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const {params} = useRoute<{key: string; name: Tab; params?: Params<Tab>}>();
  return [params ?? {}, changes => navigation.setParams(changes)];
}
