import {buildUnit} from '../../../dev/fakes/api/builders';
import {
  isDueForService,
  parseCapacityTons,
} from '../../../src/features/properties/utils/unit.utils';

it.each(['1.5', '1,5', ' 1.50 ', '1.5 ton', '1.5TR', '１.５'])(
  'parses the capacity %p as 1.5 tons',
  text => {
    expect(parseCapacityTons(text)).toBe(1.5);
  },
);

it.each(['2', '2.', '2,'])('parses the capacity %p as 2 tons', text => {
  expect(parseCapacityTons(text)).toBe(2);
});

it.each(['0', '.', '-1', 'big', '1.5.2', '18,000', '18000', '5 kW'])(
  'refuses the capacity %p',
  text => {
    expect(parseCapacityTons(text)).toBeNull();
  },
);

it.each([
  ['2026-10-12', true],
  ['2026-10-13', false],
  [null, false],
])(
  'with lastServicedDate=%p, isDueForService on 2027-04-12 is %p',
  (lastServicedDate, expected) => {
    expect(isDueForService(buildUnit({lastServicedDate}), '2027-04-12')).toBe(
      expected,
    );
  },
);
