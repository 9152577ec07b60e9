import { stemOf } from '../core/projects/res-paths';
import { files } from './files';

const CHUNK_BYTES = 16 * 1024 * 1024;

function chooseFiles(options) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  }).finally(() => input.remove());
}

const pickedFile = (file) => ({
  name: file.name,
  size: file.size,
  upright: () => uprightPhoto(file),
  async copyTo(appPath) {
    const chunk = async (at) =>
      new Uint8Array(await file.slice(at, at + CHUNK_BYTES).arrayBuffer());
    await files.write(appPath, await chunk(0));
    for (let at = CHUNK_BYTES; at < file.size; at += CHUNK_BYTES) {
      await files.append(appPath, await chunk(at));
    }
  },
});

/** A browser gives a folder as a flat list of files; `depth` counts from the chosen folder. */
const pickedFolder = (name, members, depth) => ({
  name,
  isFolder: true,
  async list() {
    const partsOf = (file) => file.webkitRelativePath.split('/');
    return [...Map.groupBy(members, (file) => partsOf(file)[depth])].map(([child, group]) =>
      partsOf(group[0]).length > depth + 1
        ? pickedFolder(child, group, depth + 1)
        : pickedFile(group[0]),
    );
  },
});

async function uprightPhoto(file) {
  if (file.type === 'image/png') return pickedFile(file);
  const picture = await createImageBitmap(file);
  const canvas = new OffscreenCanvas(picture.width, picture.height);
  canvas.getContext('2d').drawImage(picture, 0, 0);
  const [type, extension] = file.type === 'image/jpeg' ? [file.type, 'jpg'] : ['image/png', 'png'];
  const blob = await canvas.convertToBlob({ type, quality: 0.92 });
  return pickedFile(new File([blob], `${stemOf(file.name)}.${extension}`));
}

export const pickers = {
  async pickZip() {
    const [file] = await chooseFiles({ accept: '.zip,application/zip' });
    return file ? pickedFile(file) : null;
  },
  async pickFolder() {
    const members = await chooseFiles({ webkitdirectory: true });
    if (members.length === 0) return null;
    return pickedFolder(members[0].webkitRelativePath.split('/')[0], members, 1);
  },
  pickFiles: async () => (await chooseFiles({ multiple: true })).map(pickedFile),
  async pickPhotos() {
    const photos = await chooseFiles({ multiple: true, accept: 'image/*' });
    return Promise.all(photos.map(uprightPhoto));
  },
};
