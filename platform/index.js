export { billing } from './billing';
export { bundled } from './bundled';
export { clipboard, haptics, lockLandscape, network, newId, storage } from './device';
export { engine } from './engine';
export { files } from './files';
export { pickers } from './pickers';
export { share } from './share';
export { zip } from './zip';
