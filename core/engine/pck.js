const MAGIC = 0x43504447;
const FORMAT = 3;
const ENGINE_VERSION = [4, 5, 0];
const RELATIVE_OFFSETS = 2;
const REMOVED_FILE = 2;
const HEADER_BYTES = 104;
const CHECKSUM_BYTES = 16;
// A directory record without its name: name length, offset, size, checksum and flags.
const RECORD_BYTES = 4 + 8 + 8 + CHECKSUM_BYTES + 4;
const NOTHING = new Uint8Array(0);

const utf8 = new TextEncoder();

/**
 * A Godot pack. `entries` are `[res path, text | bytes | null]` pairs; null takes away a file that
 * an earlier pack holds.
 */
export function encodePack(entries) {
  const records = Array.from(entries, ([path, data]) => ({
    name: utf8.encode(path),
    body: typeof data === 'string' ? utf8.encode(data) : (data ?? NOTHING),
    flags: data === null ? REMOVED_FILE : 0,
  }));
  const bodiesAt = records.reduce(
    (at, { name }) => at + RECORD_BYTES + name.length,
    HEADER_BYTES + 4,
  );
  const bytes = new Uint8Array(records.reduce((size, { body }) => size + body.length, bodiesAt));
  const view = new DataView(bytes.buffer);

  let at = 0;
  const put32 = (number) => {
    view.setUint32(at, number, true);
    at += 4;
  };
  const put64 = (number) => {
    put32(number % 2 ** 32);
    put32(Math.floor(number / 2 ** 32));
  };

  [MAGIC, FORMAT, ...ENGINE_VERSION, RELATIVE_OFFSETS].forEach(put32);
  put64(bodiesAt);
  put64(HEADER_BYTES);

  at = HEADER_BYTES;
  put32(records.length);
  let offset = 0;
  for (const { name, body, flags } of records) {
    put32(name.length);
    bytes.set(name, at);
    at += name.length;
    put64(offset);
    put64(body.length);
    // The engine never checks the checksum, so it stays zero.
    at += CHECKSUM_BYTES;
    put32(flags);
    bytes.set(body, bodiesAt + offset);
    offset += body.length;
  }
  return bytes;
}
