const SAMPLE_RATE = 22050;
const ATTACK_SECONDS = 0.004;
const VOLUME = 0.3;

// A note starts `at` a time and slides `from` one pitch `to` another, in seconds and hertz.
export const SOUNDS = {
  jump: [{ from: 290, to: 720, seconds: 0.16 }],
  coin: [
    { from: 1175, seconds: 0.1 },
    { at: 0.05, from: 1760, seconds: 0.2 },
  ],
  stomp: [
    { from: 360, to: 80, seconds: 0.12 },
    { at: 0.07, from: 240, to: 560, seconds: 0.12 },
  ],
  hurt: [
    { from: 440, to: 330, seconds: 0.14 },
    { at: 0.11, from: 330, to: 120, seconds: 0.24 },
  ],
  checkpoint: [587, 740, 880].map((from, index) => ({ at: index * 0.07, from, seconds: 0.22 })),
  goal: [
    ...[587, 740, 880, 740, 988].map((from, index) => ({ at: index * 0.1, from, seconds: 0.2 })),
    ...[740, 1175].map((from) => ({ at: 0.55, from, seconds: 0.55 })),
  ],
};

function mix(notes) {
  const length = Math.max(...notes.map(({ at = 0, seconds }) => at + seconds));
  const samples = new Float64Array(Math.ceil(length * SAMPLE_RATE));
  for (const { at = 0, from, to = from, seconds } of notes) {
    const start = Math.floor(at * SAMPLE_RATE);
    const count = Math.floor(seconds * SAMPLE_RATE);
    let phase = 0;
    for (let index = 0; index < count; index++) {
      const progress = index / count;
      phase += (2 * Math.PI * from * (to / from) ** progress) / SAMPLE_RATE;
      const envelope = Math.min(1, index / SAMPLE_RATE / ATTACK_SECONDS) * (1 - progress) ** 2;
      samples[start + index] += VOLUME * envelope * (Math.sin(phase) + Math.sin(3 * phase) / 5);
    }
  }
  return samples;
}

/** Plays the notes into a mono, 16-bit WAV file. */
export function encodeWav(notes) {
  const samples = mix(notes);
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28);
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32767), 44 + index * 2));
  return wav;
}
