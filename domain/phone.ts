import { removeInvisibleMarks } from '@/shared/utils/text';

/** From 000 to the longest international number with Australia's 0011 exit code. */
const DIALABLE_PATTERN = /^\+?\d{3,19}$/;
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015]/g;
/** The trunk prefix in "+44 (0)7700 900123" or "+61 0491 570 156", which is not dialled. */
const TRUNK_PREFIX_PATTERN = /(\+\d{1,3})\s*\(0\)|(\+61)[\s(-]*0/;
const AUSTRALIAN_PREFIX_PATTERN = /^\+61/;
const MOBILE_OR_OVERSEAS_PATTERN = /^(04\d{8}|(\+|0011)\d+)$/;

/** Returns `phone` as a dialler takes it: digits, with a leading "+" if it was typed. */
export function getDialDigits(phone: string): string {
  return removeInvisibleMarks(phone)
    .normalize('NFKC')
    .replace(TRUNK_PREFIX_PATTERN, '$1$2')
    .replace(SEPARATOR_PATTERN, '');
}

/** True when `phone` is one dialable number. False for blank text. */
export function isValidPhone(phone: string): boolean {
  return DIALABLE_PATTERN.test(getDialDigits(phone));
}

/** False for Australian landlines and service numbers. An overseas number is assumed to be a mobile. */
export function isLikelyMobile(phone: string): boolean {
  const nationalDigits = getDialDigits(phone).replace(AUSTRALIAN_PREFIX_PATTERN, '0');
  return MOBILE_OR_OVERSEAS_PATTERN.test(nationalDigits);
}
