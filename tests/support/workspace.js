import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { openWorkspace } from '../../core/workspace/open-workspace.js';
import { createNodeServices } from '../../host/node-services.js';
import { createTestAdapters } from './engine.js';
import { fillFolder } from './projects.js';

export const fixture = (name) => path.join(import.meta.dirname, '../fixtures', name);

/**
 * Opens a copy of a project: a folder, or `{ 'a.tscn': text }`. The stage runs only when asked for.
 * The workspace also has `folder`, `onDisk(resPath)` and `reopen(options)`. Close it when done.
 */
export async function openTestWorkspace(source, { pictures, ...first } = {}) {
  const adapters = createTestAdapters({ pictures });
  const folder = path.join(adapters.roots.Projects, 'Game');
  const id = randomUUID();
  fillFolder(folder, source);

  async function open({ stage = false, recovery, trusted = true, wrapFiles, parts, services }) {
    const files = wrapFiles?.(adapters.files) ?? adapters.files;
    const workspace = await openWorkspace({
      services: createNodeServices({ ...adapters, files, ...services }),
      project: { id, name: 'Game', folderPath: 'Projects/Game', trusted },
      recovery,
      parts: { ...(stage ? {} : { stage: null }), ...parts },
    });
    await Promise.all([workspace.opened, workspace.catalog.whenReady()]);
    return Object.assign(workspace, {
      folder,
      onDisk: (resPath) => fs.readFileSync(workspace.files.enginePath(resPath), 'utf8'),
      reopen: (options) => open({ ...first, wrapFiles: undefined, ...options }),
    });
  }

  return open(first);
}
