import type {ServiceRequestDetail} from '../../../src/services/api';
import type {RouteName, StackParamList} from '../../../src/shared/navigation';
import {renderScreen, seedServiceRequest} from '../../support';
import {pressControl} from '../../support/pressControl';

export function seedJob(fields: Partial<ServiceRequestDetail> = {}) {
  return seedServiceRequest({
    status: 'assigned',
    engineerId: 'engineer',
    engineerName: 'Arun Kumar',
    allowedTransitions: ['on_the_way'],
    ...fields,
  });
}

export async function renderAsEngineer<Name extends RouteName>(
  name: Name,
  params: StackParamList[Name],
) {
  const view = await renderScreen(name, params, {role: 'engineer'});
  const pressButton = async (label: string | RegExp) =>
    pressControl(view.user, 'button', label);
  return {...view, pressButton};
}
