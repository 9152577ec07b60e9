// A packet is its kind (1 byte), its body's length (4 bytes, little-endian) and its body.
// FRAME and SCREENSHOT go to the engine empty, as requests, and come back filled: a frame with
// four floats (its place in the window) and a JPEG, a screenshot with a PNG.
export const PACKET = {
  HELLO: 0,
  MESSAGE: 1,
  FRAME: 2,
  SCREENSHOT: 3,
  RESIZE: 4,
  PAUSE: 5,
  RESUME: 6,
  QUIT: 7,
};

const HEAD = 5;

export function encodePacket(kind, text = '') {
  const packet = Buffer.allocUnsafe(HEAD + Buffer.byteLength(text));
  packet.writeUInt8(kind);
  packet.writeUInt32LE(packet.length - HEAD, 1);
  packet.write(text, HEAD);
  return packet;
}

/** Gives a function that takes a stream's chunks and calls `onPacket(kind, body)`. */
export function createPacketReader(onPacket) {
  let chunks = [];
  let held = 0;
  let needed = HEAD;
  return (chunk) => {
    chunks.push(chunk);
    held += chunk.length;
    if (held < needed) return;
    let bytes = Buffer.concat(chunks);
    for (;;) {
      needed = HEAD + (bytes.length < HEAD ? 0 : bytes.readUInt32LE(1));
      if (bytes.length < needed) break;
      onPacket(bytes[0], bytes.subarray(HEAD, needed));
      bytes = bytes.subarray(needed);
    }
    [chunks, held] = [[bytes], bytes.length];
  };
}
