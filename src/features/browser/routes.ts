import {ALL_ROLES, type FeatureRoute} from '../../shared/navigation';
import {BrowserScreen} from './screens/BrowserScreen';

export type BrowserParamList = {
  Browser: {url: string; title: string; canShare?: boolean};
};

export const browserRoutes: FeatureRoute[] = [
  {name: 'Browser', component: BrowserScreen, roles: ALL_ROLES},
];
