// The order in which Godot writes keys, and so applies them: a base class's come first.
import { oncePer } from '../once-per.js';

const ranksOf = oncePer((properties, subject) => {
  const lineage = subject.workspace.classes.lineageOf(subject.type);
  const ownerOf = ({ name, owner }) =>
    name.startsWith('theme_override_') && subject.is('Control') ? 'Control' : owner;
  const rank = (property, i) => i - lineage.indexOf(ownerOf(property)) * properties.length;
  return new Map(properties.map((property, i) => [property.name, rank(property, i)]));
});

export function rankOf(subject, key) {
  const properties = subject.workspace.classes.propertiesOf(subject.type);
  const last = properties.length;
  if (key === 'script') return last + 1;
  if (key.startsWith('metadata/')) return last + 3;
  return ranksOf(properties, subject).get(key) ?? (key.includes('/') ? last : last + 2);
}
