const RATE = 8000;
const NOTE_SECONDS = 0.5;
const MELODY_HZ = [523, 659, 784, 659, 587, 698, 880, 698];

/** A soft arpeggio, as a mono 16-bit WAV file. */
export function holdMusic(): Buffer {
  const perNote = RATE * NOTE_SECONDS;
  const samples = Int16Array.from({ length: perNote * MELODY_HZ.length }, (_, index) => {
    const seconds = (index % perNote) / RATE;
    const pitch = MELODY_HZ[Math.floor(index / perNote)] ?? 0;
    return 6000 * Math.exp(-4 * seconds) * Math.sin(2 * Math.PI * pitch * seconds);
  });
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.writeUInt32LE(16, 16); // The format's length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channels
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28); // Bytes a second
  header.writeUInt16LE(2, 32); // Bytes a sample
  header.writeUInt16LE(16, 34); // Bits a sample
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}
