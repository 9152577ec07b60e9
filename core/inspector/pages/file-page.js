import { countOf } from '../../amounts.js';
import { isMedia } from '../../engine/import-options.js';
import { isTextResource, ownerOf } from '../../files/kinds.js';
import { referencesOf } from '../../formats/resources.js';
import { getSetting } from '../../formats/settings.js';
import { fileName, PROJECT_FILE } from '../../projects/res-paths.js';
import { splitBuiltIn } from '../../workspace/document-text.js';
import { ConfigSubject } from '../config/config-subject.js';
import { defaultImporter, importFields } from '../config/import-fields.js';
import { projectFields } from '../config/project-fields.js';
import { SETTING_LISTS } from '../config/setting-lists.js';
import { makeButton } from '../field.js';
import { classOfFile } from '../file-types.js';
import { resourceSubject } from '../subject.js';
import { objectPage } from './object-page.js';

/** A page with no properties: one that is loading, or that says why there are none. */
const notePage = (target, more) => ({
  id: target,
  title: fileName(target),
  subjects: [],
  fields: [],
  isChanged: () => false,
  ...more,
});

const problemPage = (target, message) => notePage(target, { notice: { tone: 'error', message } });

function whenReadable(workspace, path, build) {
  const { sources } = workspace.properties;
  const document = sources.documentAt(path);
  const problem = document ? document.error?.message : sources.problemOf(path);
  if (problem) return problemPage(path, problem);
  return document ? build(document) : notePage(path, { isLoading: true });
}

function importPage(workspace, mediaPath) {
  const path = `${mediaPath}.import`;
  const type = classOfFile(workspace, mediaPath);
  const note = (message, fields = []) =>
    notePage(mediaPath, { type, fields, notice: { tone: 'neutral', message } });
  const nothing = note('This file has no import options that the preview uses.');
  if (!workspace.catalog.get(path) && !workspace.documents.get(path)) {
    if (importFields(mediaPath, defaultImporter(mediaPath)).length === 0) return nothing;
    const button = makeButton('add-import', 'Set Options', { groups: [], mediaPath });
    return note('It is imported with the default options.', [button]);
  }
  return whenReadable(workspace, path, (document) => {
    const fields = importFields(mediaPath, getSetting(document, 'remap/importer')?.value);
    if (fields.length === 0) return nothing;
    return {
      ...objectPage([new ConfigSubject(workspace, path, fields)], fileName(mediaPath)),
      type,
    };
  });
}

/** Who else sees a change to this resource, when it is reached from the file `from`. */
function sharingOf(subject, id, from) {
  const file = fileName(subject.path);
  if (!id) return `Saved in ${file}. Changes show wherever it is used.`;
  if (subject.path !== from) return `Part of ${file}. Changes show wherever that is used.`;
  const uses = (section) =>
    referencesOf(section).some(({ type, value }) => type === 'SubResource' && value === id);
  const others = subject.document.sections.filter(uses).length - 1;
  return others > 0 ? `Shared with ${countOf(others, 'other')}. Changes show in all.` : null;
}

/** The page of project.godot, a media file's options, a .tres file or a built-in resource. */
export function filePage(workspace, target, start, from) {
  const [path, id] = splitBuiltIn(target);
  if (!id && isMedia(ownerOf(path))) return importPage(workspace, ownerOf(path));
  if (path !== PROJECT_FILE && !isTextResource(path)) {
    return problemPage(
      path,
      `${fileName(path)} is not a text resource, so it cannot be edited here.`,
    );
  }
  return whenReadable(workspace, path, () => {
    if (path === PROJECT_FILE) {
      const fields = projectFields(workspace.classes.settings());
      return objectPage(
        [new ConfigSubject(workspace, path, fields, SETTING_LISTS)],
        'Project Settings',
      );
    }
    const subject = resourceSubject(workspace, target);
    if (!subject) return problemPage(path, `${fileName(path)} does not hold this resource.`);
    const message = from && sharingOf(subject, id, from);
    const notice = message
      ? { tone: 'info', icon: 'link-variant', message, canMakeUnique: true }
      : undefined;
    return { ...objectPage([subject], id ? subject.className : fileName(path), start), notice };
  });
}
