import type {NavigatorScreenParams} from '@react-navigation/native';
import type {FeatureParamList} from './featureRoutes';

export type TabName =
  'Home' | 'Requests' | 'Contracts' | 'Jobs' | 'Map' | 'Manage' | 'Account';

export type TabParamList = Record<TabName, undefined>;

type RootStackParamList = FeatureParamList & {
  SignIn: undefined;
  ProfileSetup: undefined;
  DeletionPending: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
