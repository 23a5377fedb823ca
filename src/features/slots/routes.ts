import type {SlotRead} from '../../services/api';
import type {FeatureRoute} from '../../shared/navigation';
import {ClosedDatesScreen} from './screens/ClosedDatesScreen';
import {SlotEditScreen} from './screens/SlotEditScreen';
import {SlotTemplateScreen} from './screens/SlotTemplateScreen';
import {TimeSlotsScreen} from './screens/TimeSlotsScreen';

export type SlotsParamList = {
  TimeSlots: undefined;
  SlotEdit: {date: string; slot?: SlotRead};
  SlotTemplate: undefined;
  ClosedDates: undefined;
};

export const slotsRoutes: FeatureRoute[] = [
  {name: 'TimeSlots', component: TimeSlotsScreen, roles: ['manager']},
  {name: 'SlotEdit', component: SlotEditScreen, roles: ['manager']},
  {name: 'SlotTemplate', component: SlotTemplateScreen, roles: ['manager']},
  {name: 'ClosedDates', component: ClosedDatesScreen, roles: ['manager']},
];
