import { z } from 'zod';
import { cacheFolderOf } from '../projects/project-data.js';
import { looseText } from './bytes.js';
import { FACTS, hasIdentity, readIdentity, readReferences } from './file-facts.js';
import { canRefer } from './references.js';

const VERSION = 2;
const RECORDS_PER_LINE = 20;
const WRITE_LENGTH = 128 * 1024;
const LINE_FEED = 10;

const LINE = z.object({
  version: z.literal(VERSION),
  records: z.array(FACTS.extend({ path: z.string(), stamp: z.string() })),
});

const stampOf = (entry) => `${entry.sizeBytes}@${entry.modifiedAt}`;

const identityOf = ({ uid, resourceType, scriptClass, script = {} } = {}) =>
  JSON.stringify([uid, resourceType, scriptClass, Object.entries(script).sort()]);

/**
 * What is known of each file's content, kept between sessions so that only changed files are read
 * again. It is stored as short JSON lines, which can be parsed a slice at a time.
 */
export function createFactIndex({ services, project, files }, slicer) {
  const cachePath = `${cacheFolderOf(project.id)}/files.jsonl`;
  const records = new Map();
  let isUnsaved = false;

  function put(entry, facts) {
    records.set(entry.path, { ...facts, path: entry.path, stamp: stampOf(entry) });
    isUnsaved = true;
  }

  function forget(path) {
    if (records.delete(path)) isUnsaved = true;
  }

  // Each line stands alone, so an index that is cut short only costs some reading next time.
  async function writeLines() {
    // A file that could not be read is tried again in the next session.
    const kept = [...records.values()].filter((record) => !record.problem);
    await services.files.write(cachePath, '');
    for (let at = 0, text = ''; at < kept.length;) {
      await slicer.pause();
      const line = { version: VERSION, records: kept.slice(at, (at += RECORDS_PER_LINE)) };
      text += `${JSON.stringify(line)}\n`;
      if (text.length < WRITE_LENGTH && at < kept.length) continue;
      await services.files.append(cachePath, text);
      text = '';
    }
  }

  return {
    get: (path) => records.get(path),
    forget,

    async load() {
      try {
        if (!(await services.files.stat(cachePath))) return;
        const bytes = await services.files.readBytes(cachePath);
        for (let at = 0, end; (end = bytes.indexOf(LINE_FEED, at)) >= 0; at = end + 1) {
          await slicer.pause();
          const line = LINE.parse(JSON.parse(looseText(bytes.subarray(at, end))));
          for (const record of line.records) records.set(record.path, record);
        }
      } catch (error) {
        console.warn(`The file index could not be read and will be rebuilt: ${error.message}`);
      }
    },

    async save() {
      if (!isUnsaved) return;
      isUnsaved = false;
      await writeLines().catch((error) =>
        console.warn(`The file index was not saved: ${error.message}`),
      );
    },

    /** Drops what is out of date in view of `entries`, and reads the UIDs and classes it lacks. */
    async identify(entries) {
      await slicer.each(records.values(), ({ path, stamp }) => {
        if (!entries.has(path) || stampOf(entries.get(path)) !== stamp) forget(path);
      });
      const unread = [];
      await slicer.each(entries.values(), (entry) => {
        if (!records.has(entry.path) && hasIdentity(entry.path)) unread.push(entry);
      });
      await slicer.eachAsync(unread, async (entry) =>
        put(entry, await readIdentity(files, entry, slicer)),
      );
    },

    /** Reads one file again, and tells whether its UID, type or class is now another. */
    async reread(entry) {
      const before = identityOf(records.get(entry.path));
      forget(entry.path);
      if (hasIdentity(entry.path)) put(entry, await readIdentity(files, entry, slicer));
      return identityOf(records.get(entry.path)) !== before;
    },

    /** Reads the references of the files that have not told them yet. */
    async link(entries) {
      const unread = [];
      await slicer.each(entries, (entry) => {
        if (!records.get(entry.path)?.references && canRefer(entry.path)) unread.push(entry);
      });
      await slicer.eachAsync(unread, async (entry) =>
        put(entry, { ...records.get(entry.path), ...(await readReferences(files, entry, slicer)) }),
      );
    },
  };
}
