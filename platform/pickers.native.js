import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { copyAsync, deleteAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { parentOf } from '../core/adapters/app-paths';
import { stemOf } from '../core/projects/res-paths';
import { files } from './files';

const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed'];
const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// Other Android providers, such as Downloads and cloud drives, put an opaque id in the address.
const NAMED_BY_URI = /^(file:|content:\/\/com\.android\.externalstorage\.)/;

const pickedFile = ({ name, size, uri }) => ({
  name,
  size: size ?? 0,
  upright: () => uprightPhoto({ uri, fileName: name, mimeType: 'image/jpeg' }),
  async copyTo(appPath) {
    await files.makeFolder(parentOf(appPath));
    await copyAsync({ from: uri, to: files.uri(appPath) });
  },
});

const pickedFolder = (name, folder) => ({
  name,
  isFolder: true,
  async list() {
    const children = folder.list();
    const names = NAMED_BY_URI.test(folder.uri) ? children.map((c) => c.name) : folder.info().files;
    return children.map((child, index) =>
      child instanceof Directory
        ? pickedFolder(names[index], child)
        : pickedFile({ name: names[index], size: child.size, uri: child.uri }),
    );
  },
});

/** Godot reads neither HEIC nor a JPEG's rotation tag, so all but a PNG is drawn afresh. */
async function uprightPhoto(asset) {
  const isJpeg = /jpe?g|hei[cf]/.test(asset.mimeType);
  let { uri } = asset;
  if (asset.mimeType !== 'image/png') {
    const image = await ImageManipulator.manipulate(uri).renderAsync();
    const format = isJpeg ? SaveFormat.JPEG : SaveFormat.PNG;
    ({ uri } = await image.saveAsync({ format, compress: 0.92 }));
  }
  const name = `${stemOf(asset.fileName ?? 'photo')}.${isJpeg ? 'jpg' : 'png'}`;
  return pickedFile({ name, size: new File(uri).size, uri });
}

export const pickers = {
  async pickZip() {
    const { assets } = await getDocumentAsync({ type: ZIP_TYPES, copyToCacheDirectory: true });
    if (!assets) return null;
    // What the picker hands over is its own copy in the app's cache, never the user's file.
    const release = () =>
      deleteAsync(assets[0].uri, { idempotent: true }).catch((error) =>
        console.warn(`Left for the system to remove: ${error.message}`),
      );
    return { ...pickedFile(assets[0]), release };
  },
  async pickFolder() {
    try {
      const folder = await Directory.pickDirectoryAsync();
      return pickedFolder(folder.name.replace(/^.*:/, ''), folder);
    } catch (error) {
      if (CANCEL_CODES.includes(error.code)) return null;
      throw error;
    }
  },
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(pickedFile);
  },
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
    });
    const photos = [];
    for (const asset of assets ?? []) photos.push(await uprightPhoto(asset));
    return photos;
  },
};
