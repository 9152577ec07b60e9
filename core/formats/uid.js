// Godot writes UIDs in base 34: its alphabet stops one short of `z` and of `9`.
const DIGITS = 'abcdefghijklmnopqrstuvwxy012345678';
const BASE = BigInt(DIGITS.length);
const PREFIX = 'uid://';
const UID = /^uid:\/\/[a-z0-9]+$/;

export const isUid = (text) => UID.test(text);

/** The 63-bit number behind `uid://…` as a BigInt, or null for anything else. */
export function uidToNumber(uid) {
  if (!isUid(uid)) return null;
  let number = 0n;
  for (const digit of uid.slice(PREFIX.length)) {
    number = number * BASE + BigInt(digit >= 'a' ? digit.charCodeAt(0) - 97 : Number(digit) + 25);
  }
  return BigInt.asUintN(63, number);
}

export function uidFromNumber(number) {
  let text = '';
  let rest = number;
  do {
    text = DIGITS[Number(rest % BASE)] + text;
    rest /= BASE;
  } while (rest > 0n);
  return PREFIX + text;
}

const randomBelow = (limit) => Math.floor(Math.random() * limit);

export const newUid = () =>
  uidFromNumber((BigInt(randomBelow(2 ** 31)) << 32n) | BigInt(randomBelow(2 ** 32)));

/** The ending that keeps resource ids from clashing when two branches are merged. */
export const newIdSuffix = () =>
  Array.from({ length: 5 }, () => DIGITS[randomBelow(DIGITS.length)]).join('');

/** A value for a node's `unique_id`. */
export const newUniqueId = () => 1 + randomBelow(2 ** 31 - 1);
