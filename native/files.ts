import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../src/device/files';
import { AppError } from '../src/domain/errors';

function nothingIfCancelled(error: unknown): never[] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const files: Files = {
  async pickDocument() {
    const [picked] = await pick({ type: [types.pdf, types.plainText] }).catch(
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
};
