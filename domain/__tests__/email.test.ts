import { getEmailError, parseEmailInput } from '@/domain/email';

describe('parseEmailInput', () => {
  it.each([
    ['nan@example.com', null],
    ['  Nan@Example.COM\n', null],
    ['\u00a0nan@example.com\u00a0', null],
    ['\u202anan@example.com\u202c', null],
    ['nan@example.com\u200b', null],
    ['mailto:nan@example.com', null],
    ['<nan@example.com>', null],
    ['Nan Smith <nan@example.com>', 'Nan Smith'],
    ['"Smith, Nan" <NAN@example.com>', 'Smith, Nan'],
    ['Smith, Nan <nan@example.com>', 'Smith, Nan'],
    ['奶奶 👵 <nan@example.com>', '奶奶 👵'],
  ])('reads %j as nan@example.com', (text, name) => {
    expect(parseEmailInput(text)).toEqual({ address: 'nan@example.com', name });
  });

  it.each(['my-farm.com.au', 'bücher.example', 'example.xn--p1ai'])(
    'accepts the domain %s',
    (domain) => {
      expect(parseEmailInput(`nan@${domain}`)?.address).toBe(`nan@${domain}`);
    },
  );

  it.each([
    'example.com/',
    'example.com!',
    'example.com😀',
    'exa_mple.com',
    '-a.com',
    'a.123',
    '[1.2.3.4]',
  ])('returns null for the undeliverable domain %s', (domain) => {
    expect(parseEmailInput(`nan@${domain}`)).toBeNull();
  });

  it('keeps apostrophes and plus tags', () => {
    expect(parseEmailInput("o'brien+fire@example.com.au")?.address).toBe(
      "o'brien+fire@example.com.au",
    );
  });

  it.each(['Family: nan@example.com;', 'nan@example.com\r\nBcc: pop@example.com', '('.repeat(1e6)])(
    'returns null for input %# that is not one mailbox',
    (text) => {
      expect(parseEmailInput(text)).toBeNull();
    },
  );
});

describe('getEmailError', () => {
  it('returns undefined for a valid address', () => {
    expect(getEmailError('Nan <nan@example.com>')).toBeUndefined();
  });

  it.each([
    ['  ', 'Enter an email address.'],
    ['nan.example.com', 'An email address needs an @, like name@example.com.'],
    ['nan@example.com, pop@example.com', 'Enter one email address, with one @.'],
    ['nan smith@example.com', 'An email address can’t have spaces.'],
    ['nan@example', 'Check the email address. It should look like name@example.com.'],
    ['nän@example.com', 'Check the email address. It should look like name@example.com.'],
    ['nan@example,com', 'Check the email address. It should look like name@example.com.'],
  ])('names the cause for %j', (text, expectedMessage) => {
    expect(getEmailError(text)).toBe(expectedMessage);
  });

  it('refuses an address over the length limit', () => {
    expect(getEmailError(`${'a'.repeat(250)}@example.com`)).toBe('That email address is too long.');
  });
});
