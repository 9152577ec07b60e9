import { shareAsync } from 'expo-sharing';
import { files } from './files';

export const share = (appPath) => shareAsync(files.uri(appPath));
