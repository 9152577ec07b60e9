import { isList } from '../values/convert.js';
import { nodeSubject } from '../subject.js';
import { containerPage } from './container-page.js';
import { filePage } from './file-page.js';
import { objectPage } from './object-page.js';

function rootPage(workspace, file, start) {
  if (file) return filePage(workspace, file, start);
  const nodes = workspace.scenes.selectedNodes();
  if (nodes.length === 0) return null;
  const subjects = nodes.map((node) => nodeSubject(workspace, node));
  const unknown = nodes.find((node) => !workspace.classes.has(node.type));
  const message = `The engine has no class ${unknown?.type}. What the file stores is kept.`;
  return {
    ...objectPage(subjects, nodes[0].name),
    notice: unknown && { tone: 'warning', message },
  };
}

function innerPage(workspace, parent, { name, start }) {
  const field = parent.fields.find((other) => other.name === name);
  const values = field ? parent.valuesOf(field) : [];
  const type = values[0]?.type;
  if (values.some((value) => value.type !== type)) return null;
  if (isList(type) || type === 'Dictionary') return containerPage(parent, field, start);
  if (type !== 'Resource') return null;

  const targets = [...new Set(values.map(({ value }) => value))];
  const pages = targets.map((target) => filePage(workspace, target, start, parent.path));
  if (pages.length === 1) return pages[0];
  const unread = pages.find((page) => page.subjects.length === 0);
  return (
    unread ??
    objectPage(
      pages.flatMap((page) => page.subjects),
      undefined,
      start,
    )
  );
}

/**
 * The pages from the inspected `file`, or else the selection, along `steps`: for each page, its
 * `start`, and the `name` of the field that led to it. They stop where a step no longer leads anywhere.
 */
export function pagesAlong(workspace, file, steps) {
  const pages = [];
  let page = rootPage(workspace, file, steps[0].start);
  while (page) {
    const step = steps[pages.push(page)];
    page = step && innerPage(workspace, page, step);
  }
  return pages;
}
