import { z } from 'zod';
import { definePref } from './prefs.js';

const MIN_SHARE = 0.2;
const MAX_SHARE = 0.45;
const TABLET_HEIGHT = 600;

const USUAL = { left: { share: 0.26, most: 280 }, right: { share: 0.29, most: 320 } };

const widthPref = (key) => definePref(key, z.number().positive().nullable(), null);
export const DOCK_WIDTHS = { left: widthPref('leftDockWidth'), right: widthPref('rightDockWidth') };

export const isTablet = (window) => Math.min(window.width, window.height) >= TABLET_HEIGHT;

/** `[least, most]` of a dock's width, in points. */
export const dockBounds = (screenWidth) => [
  Math.ceil(MIN_SHARE * screenWidth),
  Math.floor(MAX_SHARE * screenWidth),
];

/** A dock's width on this screen. `wanted` is in points, or null for the usual width. */
export function dockWidth(side, wanted, screenWidth) {
  const usual = Math.min(USUAL[side].share * screenWidth, USUAL[side].most);
  const [least, most] = dockBounds(screenWidth);
  return Math.max(least, Math.min(Math.round(wanted ?? usual), most));
}
