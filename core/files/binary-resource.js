import { decompress } from 'fzstd';
import { UserError } from '../errors.js';
import { uidFromNumber, uidToNumber } from '../formats/uid.js';
import { MIB } from '../limits.js';
import { decodeText } from '../projects/project-files.js';
import { joinBytes, toBytes, uint32, viewOf } from './bytes.js';

const PLAIN = 0x43525352; // RSRC
const COMPRESSED = 0x43435352; // RSCC
const ZSTD = 2;
const HAS_UIDS = 2;
const HAS_SCRIPT_CLASS = 8;
const RESERVED_BYTES = 44;
const MAX_BLOCK_BYTES = MIB;

/** The file as plain RSRC, with at least its first `wanted` bytes where it has that many. */
function unpack(bytes, wanted) {
  const view = viewOf(bytes);
  const word = (index) => view.getUint32(index * 4, true);
  if (word(0) === PLAIN) return bytes;
  if (word(0) !== COMPRESSED || word(1) !== ZSTD || !word(2) || word(2) > MAX_BLOCK_BYTES) {
    throw new Error('Unknown header');
  }
  const [blockSize, total] = [word(2), word(3)];
  const blocks = [uint32(PLAIN)];
  let at = 16 + 4 * (Math.floor(total / blockSize) + 1);
  for (let done = 0; done < Math.min(total, wanted); done += blockSize) {
    const end = at + word(4 + done / blockSize);
    if (end > bytes.length) throw new Error('Cut short');
    const block = new Uint8Array(Math.min(blockSize, total - done));
    blocks.push(decompress(bytes.subarray(at, end), block));
    at = end;
  }
  return joinBytes(blocks);
}

// Each field is `{ value, start, end }`, so that it can be replaced where it lies.
function readTables(bytes, path) {
  const view = viewOf(bytes);
  let at = 24;
  const field = (size, value) => ({ value, start: at, end: (at += size) });
  const word = () => field(4, view.getUint32(at, true)).value;
  const long = () => field(8, view.getBigInt64(at, true));
  function string() {
    const size = view.getUint32(at, true);
    if (at + 4 + size > bytes.length) throw new RangeError('Cut short');
    return field(4 + size, decodeText(bytes.subarray(at + 4, at + 3 + size), path));
  }
  function list(read) {
    const items = [];
    for (let left = word(); left > 0; left--) items.push(read());
    return items;
  }

  const type = string().value;
  at += 8;
  const flags = word();
  const uid = long();
  const scriptClass = flags & HAS_SCRIPT_CLASS ? string().value : null;
  at += RESERVED_BYTES;
  list(() => field(4 + view.getUint32(at, true)));
  const externals = list(() => ({
    type: string(),
    path: string(),
    uid: flags & HAS_UIDS ? long() : null,
  }));
  const offsets = list(() => string() && long());
  return { type, scriptClass, uid: flags & HAS_UIDS ? uid : null, externals, offsets };
}

function open(bytes, path, wanted) {
  let plain;
  try {
    plain = unpack(bytes, wanted);
    return { plain, ...readTables(plain, path) };
  } catch (cause) {
    if (plain && plain !== bytes && plain.length > wanted) return open(bytes, path, wanted * 4);
    throw new UserError(`${path} is damaged, or is not a Godot 4 binary resource.`, { cause });
  }
}

const uidOf = (field) => (field && field.value > 0n ? uidFromNumber(field.value) : null);

function int64(value) {
  const bytes = new Uint8Array(8);
  viewOf(bytes).setBigInt64(0, BigInt(value), true);
  return bytes;
}

/** `{ type, scriptClass, uid, externals: [{ path, uid }] }` of a .res or .scn file. */
export function readBinaryResource(bytes, path) {
  const { type, scriptClass, uid, externals } = open(bytes, path, 4096);
  return {
    type,
    scriptClass,
    uid: uidOf(uid),
    externals: externals.map((item) => ({ path: item.path.value, uid: uidOf(item.uid) })),
  };
}

/** The file with another UID and other externals, in their order. It is left uncompressed. */
export function writeBinaryResource(bytes, path, { uid, externals }) {
  const { plain, ...tables } = open(bytes, path, Infinity);
  const parts = [];
  let copied = 0;
  // Offsets in a compressed file do not count the four bytes that name the format.
  let growth = plain === bytes ? 0 : 4;
  function replace({ start, end }, content) {
    parts.push(plain.subarray(copied, start), content);
    growth += content.length - (end - start);
    copied = end;
  }
  const replaceUid = (field, text) => field && replace(field, int64(text ? uidToNumber(text) : -1));

  replaceUid(tables.uid, uid);
  tables.externals.forEach((old, index) => {
    const text = toBytes(`${externals[index].path}\0`);
    replace(old.path, joinBytes([uint32(text.length), text]));
    replaceUid(old.uid, externals[index].uid);
  });
  for (const offset of tables.offsets) replace(offset, int64(offset.value + BigInt(growth)));
  return joinBytes([...parts, plain.subarray(copied)]);
}
