import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Files } from '../src/device/files';
import { AppError } from '../src/domain/errors';

/** iOS counts Markdown as plain text, and Android does not. */
const IMPORTED_TYPES = [
  types.pdf,
  types.plainText,
  types.csv,
  Platform.OS === 'android' ? 'text/markdown' : [],
].flat();

function nothingIfCancelled(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const files: Files = {
  async pickDocument() {
    const [picked] = await pick({ type: IMPORTED_TYPES }).catch(
      nothingIfCancelled,
    );
    if (!picked) {
      return null;
    }
    const name = picked.name ?? 'Document';
    // Android gives an address that only the file's provider can resolve.
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new AppError(
        'unavailable',
        `${name} could not be opened. If it is stored online, download it first.`,
      );
    }
    const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
    return {
      name,
      size: Number((await BlobUtil.fs.stat(path)).size),
      readBase64: () => BlobUtil.fs.readFile(path, 'base64'),
      discard: () => BlobUtil.fs.unlink(path),
    };
  },

  async pickImage(maxPixels) {
    const { didCancel, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxPixels,
      maxHeight: maxPixels,
      quality: 0.9,
      includeBase64: true,
      // Converts HEIC, which not every teammate's phone can draw.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const { type, base64 } = assets?.[0] ?? {};
    if (!base64) {
      throw new AppError(
        'unavailable',
        'That picture could not be opened. Choose another.',
      );
    }
    return `data:${type};base64,${base64}`;
  },

  async save(fileName, mimeType, fill) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    await BlobUtil.fs.writeFile(path, '', 'utf8');
    try {
      await fill(text => BlobUtil.fs.appendFile(path, text, 'utf8'));
      const [saved] = await saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName,
        mimeType,
        copy: true,
      }).catch(nothingIfCancelled);
      if (saved?.error) {
        throw new AppError(
          'unavailable',
          'The file could not be saved there. Choose another place.',
        );
      }
      return !!saved;
    } finally {
      await BlobUtil.fs.unlink(path);
    }
  },
};
