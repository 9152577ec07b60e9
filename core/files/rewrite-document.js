import { documentFromText, mapSections, parseDocument } from '../formats/document.js';
import { sectionText } from '../formats/section.js';
import { rewriteReferences } from './references.js';

/**
 * Gives `(document, path, newPath) => document` with references sent through `redirect`. The
 * documents of a history share most of their sections, so each section is rewritten once.
 */
export function createDocumentRewriter(redirect) {
  const done = new Map();

  function rewriteSection(section, format, path, newPath) {
    const own = sectionText(section);
    const mayRefer = section.tag === 'ext_resource' || own.includes('://');
    if (!mayRefer || ['gd_scene', 'gd_resource'].includes(section.tag)) return section;
    // As a resource, since one node alone is no scene.
    const text = format === 'resource' ? `[gd_resource]${section.style.eol}${own}` : own;
    const next = rewriteReferences(path, text, redirect, newPath);
    if (next === text) return section;
    const rewritten = parseDocument(next, path, format).sections.at(-1);
    return { ...rewritten, id: section.id, style: section.style };
  }

  return (document, path, newPath) => {
    if (!document.sections) {
      const text = rewriteReferences(path, document.text, redirect, newPath);
      return text === document.text && !document.error ? document : documentFromText(text, newPath);
    }
    return mapSections(document, (section) => {
      if (!done.has(section)) {
        done.set(section, rewriteSection(section, document.format, path, newPath));
      }
      return done.get(section);
    });
  };
}
