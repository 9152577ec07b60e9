// Numbers as a finger drags them. A part is one of number-parts.js.
const POINTS_PER_STEP = 4;
const POINTS_PER_RANGE = 240;
const WIDEST_SLIDE = 720;

/** Whether a slider across the part's range is fine enough to be of use. */
export const isSlidable = ({ range: { min, max } }) => max > min && max - min <= WIDEST_SLIDE;

/** The nearest number that the part's step and limits allow. */
export function snapNumber(number, { range, isWhole }, step = range.step ?? 0.01) {
  const grain = isWhole ? Math.max(1, Math.round(step)) : step;
  const snapped = Number((Math.round(number / grain) * grain).toPrecision(12));
  return Math.min(Math.max(snapped, range.low), range.high) + 0;
}

/** How much a number moves for each point that the finger does. */
function paceOf(part) {
  const { range, isWhole, number } = part;
  if (range.suffix === '°' || (range.suffix === 'px' && !isSlidable(part))) return 1;
  const bySize = Math.pow(10, Math.floor(Math.log10(Math.max(1, Math.abs(number)))) - 2);
  const byRange = isSlidable(part) ? (range.max - range.min) / POINTS_PER_RANGE : Infinity;
  const least = (range.step ?? Number(isWhole ?? 0)) / POINTS_PER_STEP;
  return Math.max(Math.min(bySize, byRange), least);
}

const grainOf = (part) =>
  Math.max(part.range.step ?? 0, Math.pow(10, Math.ceil(Math.log10(paceOf(part)))));

/** The part's number after a drag of `distance` points from where the finger went down. */
export function scrubNumber(part, distance) {
  if (!Number.isFinite(part.number)) return part.number;
  return snapNumber(part.number + distance * paceOf(part), part, grainOf(part));
}

/** One step up or down, for those who cannot drag. */
export const nudgeNumber = (part, direction) =>
  scrubNumber(
    part,
    (direction * Math.max(grainOf(part), Number(part.isWhole ?? 0))) / paceOf(part),
  );
