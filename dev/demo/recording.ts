const RATE = 8000;
const SYLLABLE = RATE / 5;

/** Two voices that hum in turn, as a WAV file of telephone quality. */
export function makeRecording(seconds: number): Buffer {
  const samples = Buffer.alloc(seconds * RATE);
  for (let index = 0; index < samples.length; index++) {
    const syllable = Math.floor(index / SYLLABLE);
    const voiceHz = Math.floor(syllable / 15) % 2 ? 330 : 220;
    const hz = voiceHz + ((syllable * 37) % 5) * 12;
    const loudness =
      syllable % 15 > 11 ? 0 : Math.sin((Math.PI * index) / SYLLABLE);
    samples[index] =
      128 + 30 * loudness * Math.sin((2 * Math.PI * hz * index) / RATE);
  }

  const header = Buffer.from('RIFF....WAVEfmt '.padEnd(36, '\0') + 'data....');
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(16, 16);
  // PCM, one channel, and one byte a sample.
  for (const offset of [20, 22, 32]) header.writeUInt16LE(1, offset);
  for (const offset of [24, 28]) header.writeUInt32LE(RATE, offset);
  header.writeUInt16LE(8, 34);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
