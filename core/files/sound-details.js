import { signature, viewOf } from './bytes.js';

const PART_BYTES = 64 * 1024;
const MP3_RATES = [44100, 48000, 32000];
const MP3_KILOBITS = {
  full: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  half: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};

/** The first chunk of a WAV file with this name, as `{ at, size }`. */
export function wavChunk(bytes, name) {
  for (let at = 12; at + 8 <= bytes.length;) {
    const size = viewOf(bytes).getUint32(at + 4, true);
    if (signature(bytes, at, at + 4) === name) return { at: at + 8, size };
    at += 8 + size + (size % 2);
  }
  return null;
}

// Each reader takes `read(offset, length)` and the file's size, and gives
// `{ seconds, rate, channels }`, or null if the file is not what its name says.

async function wav(read) {
  const head = await read(0, PART_BYTES);
  const [format, data] = [wavChunk(head, 'fmt '), wavChunk(head, 'data')];
  if (!format || !data) return null;
  const view = viewOf(head.subarray(format.at));
  const seconds = data.size / view.getUint32(8, true);
  return { seconds, rate: view.getUint32(4, true), channels: view.getUint16(2, true) };
}

async function ogg(read, size) {
  const head = await read(0, 64);
  if (signature(head, 29, 35) !== 'vorbis') return null;
  const rate = viewOf(head).getUint32(40, true);
  // The last page says how many samples came before its end.
  const tail = await read(Math.max(0, size - PART_BYTES), PART_BYTES);
  let page = tail.length - 14;
  while (page > 0 && !(tail[page] === 0x4f && signature(tail, page, page + 4) === 'OggS')) page--;
  const samples = Number(viewOf(tail).getBigInt64(page + 6, true));
  return { seconds: samples / rate, rate, channels: head[39] };
}

async function mp3(read, size) {
  const tag = await read(0, 10);
  const hasTag = signature(tag, 0, 3) === 'ID3';
  const start = hasTag ? 10 + tag.subarray(6).reduce((sum, part) => sum * 128 + part, 0) : 0;
  const head = await read(start, PART_BYTES);
  const at = head.findIndex((byte, index) => byte === 0xff && (head[index + 1] & 0xe6) === 0xe2);
  if (at < 0) return null;
  const divisor = [4, 4, 2, 1][(head[at + 1] >> 3) & 3];
  const rate = MP3_RATES[(head[at + 2] >> 2) & 3] / divisor;
  const kilobits = MP3_KILOBITS[divisor === 1 ? 'full' : 'half'][head[at + 2] >> 4];
  // With a varying bit rate, the first frame holds the number of frames.
  const counted = signature(head, at, at + 48).search(/Xing|Info/);
  const frames = counted > 0 && viewOf(head).getUint32(at + counted + 8);
  const seconds = frames
    ? (frames * (divisor === 1 ? 1152 : 576)) / rate
    : (size - start) / (kilobits * 125);
  return { seconds, rate, channels: head[at + 3] >> 6 === 3 ? 1 : 2 };
}

export const SOUND_READERS = { wav, ogg, mp3 };
