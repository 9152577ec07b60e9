const words = (list) => new Set(list.split(' '));

export const CONTROL_KEYWORDS = words(
  'if elif else for while break continue pass return match when',
);

/** Keywords that stand for a value. */
export const VALUE_KEYWORDS = words('true false null self super PI TAU INF NAN');

export const KEYWORDS = new Set([
  ...CONTROL_KEYWORDS,
  ...VALUE_KEYWORDS,
  ...words('var func const signal enum class class_name extends static void'),
  ...words('and or not in is as await assert preload breakpoint'),
]);
