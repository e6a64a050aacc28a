/** Real decoding and JPEG encoding for the fake image manipulator. */
export const canvasCodec = {
  async decode(bytes) {
    const pixels = await createImageBitmap(new Blob([bytes]));
    return { width: pixels.width, height: pixels.height, pixels };
  },

  async encode({ width, height, pixels }, quality) {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(pixels, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
