/** A mod that puts `lines` where `place` matches, once however often prebuild runs. */
module.exports = (lines, place) => (config) => {
  const file = config.modResults;
  if (!place.test(file.contents)) {
    throw new Error(`The build cannot be set up: nothing in ${file.path} matches ${place}.`);
  }
  if (!file.contents.includes(lines)) file.contents = file.contents.replace(place, () => lines);
  return config;
};
