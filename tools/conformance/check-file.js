import { FormatError } from '../../core/errors.js';
import { Cursor, lineAt } from '../../core/formats/cursor.js';
import { printDocument } from '../../core/formats/document.js';
import { readHeader } from '../../core/formats/header.js';
import { parseVariant } from '../../core/formats/parse-variant.js';
import { printVariant } from '../../core/formats/print-variant.js';

/** `{ key, raw }` for each value of a section, those of its header too. */
function valuesOf({ head, props }, format) {
  const spans = [];
  if (format === 'resource') readHeader(new Cursor(head), spans);
  return [...spans.map(({ key, start, end }) => ({ key, raw: head.slice(start, end) })), ...props];
}

/** The document as after an edit of every section: none of the file's text is taken whole. */
function rebuilt(document) {
  const copy = (attrs) => (document.format === 'resource' ? { ...attrs } : attrs);
  const sections = document.sections.map((s) => ({ ...s, attrs: copy(s.attrs), text: null }));
  return { ...document, sections };
}

/** Throws unless the file saves to its own bytes, and Godot reads each value alike from both texts. */
export async function checkFile({ documents, files }, path, { judge, decode = parseVariant }) {
  const document = await documents.load(path);
  if (document.error) throw document.error;
  const text = printDocument(rebuilt(document));
  if (!Buffer.from(text).equals(await files.readBytes(path))) {
    throw new FormatError('It saves to other bytes', path, 1);
  }

  const { sections, style, format } = document;
  const values = sections.flatMap((section) => valuesOf(section, format));
  const originals = [...new Set(values.map(({ raw }) => raw))];
  const pairs = originals.map((raw) => [raw, printVariant(decode(raw, style), style)]);
  const [first] = await judge.unequal(pairs);
  if (first === undefined) return;
  const { key, raw } = values.find((value) => value.raw === originals[first]);
  const line = lineAt(text, text.indexOf(raw, text.indexOf(key)));
  throw new FormatError(`Godot reads "${key}" differently once we have written it`, path, line);
}
