// The steps that give the stage one whole file.
import { UserError } from '../../errors.js';
import { documentFromText, printDocument, sectionsOf } from '../../formats/document.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { declares } from '../../scene/scene-index.js';
import { createSlicer } from '../../slicer.js';
import { extractedMaterials, importOptions } from '../import-options.js';
import { describeLoss, findNewerProperties } from '../newer-properties.js';
import { isStageScript, routeOf } from './file-routes.js';
import { encodeTable } from './scene-table.js';
import { MAIN, createSectionEncoder } from './section-encoder.js';
import { settingsStep } from './stage-settings.js';

const loneResource = (file, type, props) => ({
  do: 'resources',
  file,
  resources: [{ id: MAIN, type, props }],
});

async function readDocument(context, path, uses) {
  const { classes, documents, scenes } = context.workspace;
  await scenes.load(path);
  const document = documents.get(path);
  if (document.error) return { document, problem: document.error.message };
  const encoder = createSectionEncoder(context, path, document, uses);
  const nodes = sectionsOf(document, 'node');
  const steps = [{ do: 'resources', file: path, resources: encoder.resources(document.sections) }];
  if (nodes.length > 0 && declares(nodes[0])) {
    const records = [];
    await createSlicer().each(nodes, (section) => records.push(encoder.record(section)));
    steps.push({ do: 'scene', file: path, table: encodeTable(records) });
  }
  const newer = findNewerProperties(printDocument(document));
  return { document, steps, problem: describeLoss(classes.version(), newer) };
}

async function readShader(context, path, uses) {
  const document = await context.workspace.documents.load(path);
  const encoder = createSectionEncoder(context, path, document, uses);
  const code = encoder.shaderCode(document.text.replace(/^\uFEFF/, ''));
  const type = path.endsWith('inc') ? 'ShaderInclude' : 'Shader';
  return { document, steps: [loneResource(path, type, [['code', code]])] };
}

async function readMedium({ workspace: { catalog, documents, files } }, path, uses) {
  const sidecar = `${path}.import`;
  const document =
    catalog.get(sidecar) &&
    (documents.get(sidecar) ?? documentFromText(await files.readText(sidecar), sidecar));

  // Import options name other files, such as a model's materials, by path or by UID.
  const options = JSON.parse(JSON.stringify(importOptions(document)), (key, value) => {
    const target = /^(res|uid):\/\//.test(value) && catalog.resolve({ path: String(value) });
    if (!target || typeof value !== 'string') return value;
    uses.add(target);
    return target;
  });
  for (const material of extractedMaterials(catalog, path, options)) uses.add(material);
  return { steps: [{ do: 'medium', file: path, options }] };
}

async function readPacked({ workspace: { classes, files } }, path) {
  if (path.endsWith('.gd') && !isStageScript(classes, await files.readText(path))) return {};
  return { steps: [{ do: 'packed', file: path }] };
}

function readSettings(context, path, uses) {
  const document = context.workspace.documents.get(path);
  const encoder = createSectionEncoder(context, path, document, uses);
  return { document, steps: [settingsStep(document, encoder)] };
}

const READERS = {
  document: readDocument,
  shader: readShader,
  medium: readMedium,
  packed: readPacked,
  silence: (_, path) => ({ steps: [loneResource(path, 'AudioStreamWAV', [])] }),
};

/** `{ steps, uses, document?, problem? }`. `uses` holds the files that must reach the stage first. */
export async function readFile(context, path) {
  const read = path === PROJECT_FILE ? readSettings : READERS[routeOf(context.workspace, path)];
  const uses = new Set();
  try {
    return { steps: [], uses, ...(await read?.(context, path, uses)) };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { steps: [], uses, problem: error.message };
  }
}
