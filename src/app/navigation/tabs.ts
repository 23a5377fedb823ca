import type {ComponentType} from 'react';
import {AccountScreen} from '../../features/account';
import {ContractsScreen} from '../../features/contracts';
import {DispatchBoardScreen} from '../../features/dispatch';
import {HomeScreen} from '../../features/home';
import {MyJobsScreen} from '../../features/jobs';
import {ManageScreen} from '../../features/manage';
import {RequestsScreen} from '../../features/requests';
import {StaffMapScreen} from '../../features/tracking';
import type {Role} from '../../services/api';
import type {TabName} from './navigation.types';

interface Tab {
  name: TabName;
  component: ComponentType;
}

export const TABS_BY_ROLE: Record<Role, Tab[]> = {
  customer: [
    {name: 'Home', component: HomeScreen},
    {name: 'Requests', component: RequestsScreen},
    {name: 'Contracts', component: ContractsScreen},
    {name: 'Account', component: AccountScreen},
  ],
  engineer: [
    {name: 'Jobs', component: MyJobsScreen},
    {name: 'Account', component: AccountScreen},
  ],
  dispatcher: [
    {name: 'Jobs', component: DispatchBoardScreen},
    {name: 'Map', component: StaffMapScreen},
    {name: 'Account', component: AccountScreen},
  ],
  manager: [
    {name: 'Jobs', component: DispatchBoardScreen},
    {name: 'Map', component: StaffMapScreen},
    {name: 'Manage', component: ManageScreen},
    {name: 'Account', component: AccountScreen},
  ],
};

export const TAB_ICONS = {
  Home: 'home',
  Requests: 'reader',
  Contracts: 'shield-checkmark',
  Jobs: 'briefcase',
  Map: 'map',
  Manage: 'grid',
  Account: 'person-circle',
} as const satisfies Record<TabName, string>;
