export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function uint32(value) {
  const bytes = new Uint8Array(4);
  viewOf(bytes).setUint32(0, value, true);
  return bytes;
}

export function joinBytes(parts) {
  const whole = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

const utf8 = new TextDecoder('utf-8', { ignoreBOM: true });

/** For looking into a file, never for writing it back: bytes that are not UTF-8 are replaced. */
export const looseText = (bytes) => utf8.decode(bytes);

export const toBytes = (data) => (typeof data === 'string' ? new TextEncoder().encode(data) : data);

export const sameBytes = (a, b) => a.length === b.length && a.every((byte, at) => byte === b[at]);

/** Bytes as one character each, which is how formats mark themselves. */
export const signature = (bytes, from, to) => String.fromCharCode(...bytes.subarray(from, to));
