import type { Files } from '../../src/device/files';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function dataUriOf(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const browserFiles: Files = {
  async pickDocument() {
    const file = await chooseFile('.txt,.md,.pdf');
    return file
      ? {
          name: file.name,
          size: file.size,
          readBase64: async () => (await dataUriOf(file)).split(',')[1] ?? '',
          discard: async () => {},
        }
      : null;
  },
};
