import { gatherBundledFiles } from './setup/bundled-files.js';

gatherBundledFiles();
