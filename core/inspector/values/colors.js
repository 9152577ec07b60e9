// A Color is four numbers. Its channels may pass 1, which the picker shows as an intensity.
import { colord } from 'colord';
import { UserError } from '../../errors.js';
import { shortestSingle } from '../../formats/print-variant.js';

const clamp = (part) => Math.min(Math.max(part || 0, 0), 1);
const byteOf = (part) => Math.round(clamp(part) * 255);

export const intensityOf = (color) => Math.max(1, ...color.slice(0, 3));

const dimmed = (color) => color.slice(0, 3).map((part) => part / intensityOf(color));

/** `#rrggbb`, with `aa` unless it is opaque. An over-bright colour gives its hue. */
export function hexOf(color) {
  const parts = color[3] < 1 ? [...dimmed(color), color[3]] : dimmed(color);
  return `#${parts.map((part) => byteOf(part).toString(16).padStart(2, '0')).join('')}`;
}

/** Undefined unless the text is 3, 4, 6 or 8 hex digits. */
export function colorOfHex(text) {
  const digits = /^#?((?:[\da-f]{3}){1,2}|(?:[\da-f]{4}){1,2})$/i.exec(text.trim())?.[1];
  const pairs = digits && (digits.length > 4 ? digits : digits.replace(/./g, '$&$&')).match(/../g);
  return (
    pairs && [...pairs, 'ff'].slice(0, 4).map((pair) => shortestSingle(parseInt(pair, 16) / 255))
  );
}

export function readHex(text) {
  const color = colorOfHex(text);
  if (!color) throw new UserError('Type 3, 4, 6 or 8 hex digits, such as #ff8800.');
  return color;
}

/** `{ hue: 0–360, saturation, value, alpha: 0–1, intensity: 1 or more }` */
export function pickOf(color) {
  const [r, g, b] = dimmed(color).map(byteOf);
  const { h, s, v } = colord({ r, g, b }).toHsv();
  const intensity = intensityOf(color);
  return { hue: h, saturation: s / 100, value: v / 100, alpha: clamp(color[3]), intensity };
}

export function colorOfPick({ hue, saturation, value, alpha = 1, intensity = 1 }) {
  const { r, g, b } = colord({ h: hue, s: saturation * 100, v: value * 100 }).toRgb();
  return [...[r, g, b].map((byte) => shortestSingle((byte / 255) * intensity)), alpha];
}

/** The colour after the picker's `changes`. Alpha and intensity leave the tint's digits alone. */
export function repicked(color, pick, changes) {
  if ('alpha' in changes) return [...color.slice(0, 3), changes.alpha];
  if (!('intensity' in changes)) return colorOfPick({ ...pick, ...changes });
  return [...dimmed(color).map((part) => shortestSingle(part * changes.intensity)), color[3]];
}
