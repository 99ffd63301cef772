import type { Files } from '../../src/device/files';
import { AppError } from '../../src/domain/errors';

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

  async pickImage(maxPixels) {
    const file = await chooseFile('image/*');
    if (!file) {
      return null;
    }
    const picture = await createImageBitmap(file).catch(() =>
      Promise.reject(
        new AppError(
          'invalid',
          'That picture could not be opened. Choose another.',
        ),
      ),
    );
    const scale = Math.min(
      1,
      maxPixels / Math.max(picture.width, picture.height),
    );
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.ceil(picture.width * scale),
      height: Math.ceil(picture.height * scale),
    });
    canvas
      .getContext('2d')
      ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL(file.type);
  },

  async save(download, type, fill) {
    const parts: string[] = [];
    await fill(async text => parts.push(text));
    const href = URL.createObjectURL(new Blob(parts, { type }));
    Object.assign(document.createElement('a'), { href, download }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
