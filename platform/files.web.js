import { splitAppPath } from '../core/adapters/app-paths';
import { callHost, hostFacts } from './host-link';

const encoder = new TextEncoder();

const plain =
  (name) =>
  (...args) =>
    callHost(`files.${name}`, args);

const withData = (name) => (path, data) =>
  callHost(`files.${name}`, [path], {
    bytes: typeof data === 'string' ? encoder.encode(data) : data,
  });

export const files = {
  readBytes: plain('readBytes'),
  write: withData('write'),
  append: withData('append'),
  list: plain('list'),
  stat: plain('stat'),
  makeFolder: plain('makeFolder'),
  move: plain('move'),
  copy: plain('copy'),
  remove: plain('remove'),
  freeBytes: plain('freeBytes'),
  enginePath(path) {
    const [root, ...names] = splitAppPath(path);
    return [hostFacts().folders[root], ...names].join('/');
  },
  uri: (path) =>
    `/files/${splitAppPath(path).map(encodeURIComponent).join('/')}?token=${hostFacts().token}`,
};
