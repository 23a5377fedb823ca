import {
  countCodePoints,
  getInitials,
  joinDetails,
} from '../../../src/shared/utils/text.utils';

describe('countCodePoints', () => {
  it('counts a surrogate pair as one', () => {
    expect(countCodePoints('🥵🥵')).toBe(2);
  });

  it('ignores surrounding whitespace', () => {
    expect(countCodePoints('  a b\n')).toBe(3);
  });
});

describe('getInitials', () => {
  it.each([
    ['Arun', 'A'],
    [' maría  del carmen ruiz ', 'MR'],
    ['𠮷田', '𠮷'],
    ['', ''],
  ])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('joinDetails', () => {
  it('skips a part when it is empty', () => {
    expect(joinDetails('Daikin', null, '', false, 'Split')).toBe(
      'Daikin · Split',
    );
  });
});
