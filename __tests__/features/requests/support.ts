import {screen} from '@testing-library/react-native';
import type {Role, ServiceRequestDetail} from '../../../src/services/api';
import {renderScreen, seedServiceRequest} from '../../support';
import {pressControl} from '../../support/pressControl';

export async function renderRequest(
  fields: Partial<ServiceRequestDetail>,
  role: Role = 'customer',
) {
  seedServiceRequest({id: 'request', ...fields});
  const view = await renderScreen(
    'RequestDetail',
    {requestId: 'request'},
    {role},
  );
  await screen.findByText('CS-10482');
  const pressButton = async (name: string) =>
    pressControl(view.user, 'button', name);
  return {...view, pressButton};
}
