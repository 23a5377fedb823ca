import {formatPhone, parsePhone} from '../../../src/shared/utils/phone.utils';

describe('parsePhone', () => {
  it.each([
    ['020/7946 0123', 'GB', '+442079460123'],
    ['+44 (0)20 7946 0123', 'IN', '+442079460123'],
    ['098450-12345', 'IN', '+919845012345'],
    ['\u202a+91 98450 12345\u202c', 'IN', '+919845012345'],
  ])('reads "%s" in region %s as %s', (text, region, expectedNumber) => {
    expect(parsePhone(text, region)).toBe(expectedNumber);
  });

  it.each(['', '98450', 'call me', '98450 12345 ext. 4'])(
    'returns null for "%s"',
    text => {
      expect(parsePhone(text, 'IN')).toBeNull();
    },
  );
});

describe('formatPhone', () => {
  it('groups the digits when the number is E.164', () => {
    expect(formatPhone('+919845012345')).toBe('+91 98450 12345');
  });

  it('returns an empty string when the number was erased', () => {
    expect(formatPhone('')).toBe('');
  });
});
