import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {Role} from '../../services/api';

export type RouteName = keyof ReactNavigation.RootParamList;

/** Every feature's params. src/app composes the global type, which features cannot import. */
export type StackParamList = Pick<ReactNavigation.RootParamList, RouteName>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** A stack screen, which is registered only for users with one of `roles`. */
export type FeatureRoute = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    roles: readonly Role[];
    options?: NativeStackNavigationOptions;
  };
}[RouteName];
