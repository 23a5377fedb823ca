import {toggleSymptom} from '../../../src/features/booking/utils/symptom.utils';
import {i18n} from '../../../src/i18n';

const t = i18n.getFixedT('en');

it('keeps the typed text when a symptom is removed', () => {
  const description = 'Since Monday. The AC is leaking water. Please hurry.';

  expect(toggleSymptom(description, 'leaking', t)).toBe(
    'Since Monday. Please hurry.',
  );
});

it('keeps the first fault when a second is added', () => {
  expect(toggleSymptom('The AC is leaking water.', 'noPower', t)).toBe(
    'The AC is leaking water. The AC will not turn on.',
  );
});

it('removes every fault when noFault is added', () => {
  const description = 'The AC is leaking water. The AC will not turn on.';

  expect(toggleSymptom(description, 'noFault', t)).toBe(
    'There is no fault; this is planned work.',
  );
});

it('removes noFault when a fault is added', () => {
  const description = 'There is no fault; this is planned work.';

  expect(toggleSymptom(description, 'leaking', t)).toBe(
    'The AC is leaking water.',
  );
});
