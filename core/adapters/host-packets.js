// What the browser build and the desktop host send each other: the length of a JSON head
// (4 bytes), that head, and then any bytes, which stay bytes.
const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function encodeHostPacket(head, bytes) {
  const json = encoder.encode(JSON.stringify({ ...head, hasBytes: bytes !== undefined }));
  const packet = new Uint8Array(4 + json.length + (bytes?.length ?? 0));
  new DataView(packet.buffer).setUint32(0, json.length);
  packet.set(json, 4);
  if (bytes) packet.set(bytes, 4 + json.length);
  return packet;
}

/** `[head, bytes | undefined]` of an ArrayBuffer. */
export function decodeHostPacket(buffer) {
  const end = 4 + new DataView(buffer).getUint32(0);
  const head = JSON.parse(decoder.decode(buffer.slice(4, end)));
  return [head, head.hasBytes ? new Uint8Array(buffer.slice(end)) : undefined];
}
