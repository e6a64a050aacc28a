import { Buffer } from 'node:buffer';

// A fake JPEG is its start marker, a JSON description, padding and its end marker.
const START_MARKER = [0xff, 0xd8];
const END_MARKER = [0xff, 0xd9];

/** @param description Has `width` and `height`; `pixels` is a label, and `gps` is metadata that a decode drops. */
export function createFakeJpeg(description = {}) {
  const json = JSON.stringify({ width: 4000, height: 3000, pixels: 'ramen', ...description }).padEnd(2000);
  return Uint8Array.from([...START_MARKER, ...Buffer.from(json), ...END_MARKER]);
}

export function describeFakeJpeg(bytes) {
  return JSON.parse(Buffer.from(bytes.subarray(START_MARKER.length, -END_MARKER.length)).toString());
}

export const fakeImageCodec = {
  decode: async (bytes) => describeFakeJpeg(bytes),
  encode: async ({ width, height, pixels }, quality) => createFakeJpeg({ width, height, pixels, quality }),
};
