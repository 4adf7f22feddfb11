import { getSignInCodeError, parseSignInCode } from '@/domain/sign-in-code';

test.each([
  '01234567',
  ' 0123 4567\n',
  '0123-4567',
  '０１２３４５６７',
  '01234567 is your Saltbush sign-in code',
])('parseSignInCode reads %j as 01234567', (text) => {
  expect(parseSignInCode(text)).toBe('01234567');
});

test.each([
  ['01234567', undefined],
  ['', 'Enter the 8-digit code from the email.'],
  ['0123', 'The code has 8 digits. You’ve entered 4.'],
  ['012345678', 'The code has 8 digits. You’ve entered 9.'],
])('getSignInCodeError(%j) is %j', (code, expectedMessage) => {
  expect(getSignInCodeError(code)).toBe(expectedMessage);
});
