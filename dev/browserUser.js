function uploadFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', async () => resolve(new Uint8Array(await input.files[0].arrayBuffer())));
    input.click();
  });
}

/** The system dialogs, as browser uploads and downloads. */
export const browserUser = {
  chooseImage: () => uploadFile('image/*'),
  chooseFile: () => uploadFile(''),

  receiveFile(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
