import { getDialDigits, isLikelyMobile, isValidPhone } from '../phone';

const VALID_PHONES = [
  ['0491 570 156', '0491570156'],
  ['+61 491 570 156', '+61491570156'],
  ['+61 (0)491 570 156', '+61491570156'],
  ['+61 0491 570 156', '+61491570156'],
  ['(03) 5550 1234', '0355501234'],
  ['13 11 14', '131114'],
  ['1800-226-226', '1800226226'],
  ['000', '000'],
  ['+44 7700 900123', '+447700900123'],
  ['+1 (202) 555.0143', '+12025550143'],
  ['0011 64 21 555 0123', '001164215550123'],
  ['\u202a0491\u00a0570\u2011156\u202c', '0491570156'],
  ['０４９１ ５７０ １５６', '0491570156'],
];

describe('getDialDigits', () => {
  it.each(VALID_PHONES)('dials %s as %s', (phone, expectedDigits) => {
    expect(getDialDigits(phone)).toBe(expectedDigits);
  });
});

describe('isValidPhone', () => {
  it.each(VALID_PHONES)('accepts %s', (phone) => {
    expect(isValidPhone(phone)).toBe(true);
  });

  it.each([
    '',
    '  ',
    '04',
    'ask Nan',
    '0491 570 156 or 13 11 14',
    '04+91',
    '*#06#',
    '0491570156;1',
  ])('rejects "%s"', (phone) => {
    expect(isValidPhone(phone)).toBe(false);
  });
});

describe('isLikelyMobile', () => {
  it.each(['0491 570 156', '+61 491 570 156', '+44 7700 900123'])('is true for %s', (phone) => {
    expect(isLikelyMobile(phone)).toBe(true);
  });

  it.each(['(03) 5550 1234', '+61 3 5550 1234', '13 11 14', '000', ''])(
    'is false for "%s"',
    (phone) => {
      expect(isLikelyMobile(phone)).toBe(false);
    },
  );
});
