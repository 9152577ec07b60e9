import { isBinaryResource, kindOf, MEDIA_KINDS } from './kinds.js';
import { rewriteReferences } from './references.js';

/** Makes `user` name the file `replacement` wherever it names the `missing` path or UID. */
export async function repairReference({ catalog, documents, files }, user, missing, replacement) {
  function redirect(reference) {
    if ((reference.path ?? reference.uid) !== missing || catalog.resolve(reference))
      return reference;
    return { path: replacement, uid: reference.uid && catalog.get(replacement).uid };
  }

  for (const path of [user, `${user}.import`].filter(catalog.get)) {
    if (isBinaryResource(path) || MEDIA_KINDS.includes(kindOf(path))) {
      const old = await files.readBytes(path);
      const data = rewriteReferences(path, old, redirect);
      if (data === old) continue;
      await files.write(path, data);
      await catalog.noteWritten(path);
    } else {
      await documents.load(path);
      const hadEdits = documents.isDirty(path);
      const text = rewriteReferences(path, documents.text(path), redirect);
      documents.setText(path, text, { label: 'Repair dependency' });
      if (!hadEdits) await documents.save(path);
    }
  }
}
