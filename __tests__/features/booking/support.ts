import type {StackParamList} from '../../../src/shared/navigation';
import {
  renderScreen,
  seedProperty,
  seedServiceType,
  seedSlot,
  seedUnit,
} from '../../support';
import {pressControl} from '../../support/pressControl';

/** One property with one unit, AC repair, and a slot today from 9 to 11 am. */
export function seedCatalog() {
  const property = seedProperty({unitCount: 1});
  const unit = seedUnit({propertyId: property.id});
  return {property, unit, serviceType: seedServiceType(), slot: seedSlot()};
}

export async function renderProblemStep(
  params?: StackParamList['NewRequest'],
  options?: Parameters<typeof renderScreen>[2],
) {
  const result = await renderScreen('NewRequest', params, options);
  await pressControl(result.user, 'radio', /AC repair/);
  await pressControl(result.user, 'button', 'Continue');
  return result;
}

export async function renderScheduleStep(
  ...parameters: Parameters<typeof renderProblemStep>
) {
  const result = await renderProblemStep(...parameters);
  await pressControl(result.user, 'checkbox', 'Leaking water');
  await pressControl(result.user, 'button', 'Continue');
  await pressControl(result.user, 'radio', /9 – 11 am/);
  return result;
}
