import type {ParamListBase} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {Routes} from './routes';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export interface ScreenEntry<Props> {
  component: ComponentType<Props>;
  /** A screen without a title has no header. */
  title?: ParseKeys;
}

/** An area's screens: one for each of its routes. */
export type ScreenTable<AreaRoutes extends ParamListBase> = {
  [Name in keyof AreaRoutes & keyof Routes]: ScreenEntry<ScreenProps<Name>>;
};
