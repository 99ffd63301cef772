import { errorCodes } from '@react-native-documents/picker';
import { NativeModules, Platform } from 'react-native';
import { files } from '../../native/files';

const { NativeDocumentPicker: picker } = jest.requireMock(
  '../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker',
);
const { ReactNativeBlobUtil: disk, ImagePicker } = NativeModules;
const cancelled = Object.assign(new Error(), {
  code: errorCodes.OPERATION_CANCELED,
});
const exportFile = fill => files.save('data.json', 'application/json', fill);

disk.stat.mockImplementation((_, done) => done(null, { size: '12' }));
disk.unlink.mockImplementation((_, done) => done(null));

test('a picked document is read from a local copy, by its decoded path', async () => {
  picker.keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: 'file:///app%20cache/import' },
  ]);
  const picked = await files.pickDocument();
  expect(picked).toMatchObject({ name: 'mockName.pdf', size: 12 });
  await picked.readBase64();
  await picked.discard();
  expect(disk.readFile).toHaveBeenCalledWith(
    '/app cache/import',
    'base64',
    false,
  );
  expect(disk.unlink.mock.lastCall[0]).toBe('/app cache/import');
});

test('every kind of file that the import reads can be chosen', async () => {
  picker.pick.mockRejectedValueOnce(cancelled);
  await files.pickDocument();
  expect(picker.pick.mock.lastCall[0].type).toEqual(
    Platform.OS === 'ios'
      ? [
          'com.adobe.pdf',
          'public.plain-text',
          'public.comma-separated-values-text',
        ]
      : [
          'application/pdf',
          'text/plain',
          'text/csv',
          'text/comma-separated-values',
          'text/markdown',
        ],
  );
});

test('backing out gives no document, and a failed copy names the file', async () => {
  picker.pick.mockRejectedValueOnce(cancelled);
  expect(await files.pickDocument()).toBeNull();
  picker.keepLocalCopy.mockResolvedValueOnce([{ status: 'error' }]);
  await expect(files.pickDocument()).rejects.toThrow(
    'mockName.pdf could not be opened',
  );
});

test('a picture comes back scaled and inline, or not at all', async () => {
  function pickWith(answer) {
    ImagePicker.launchImageLibrary.mockImplementationOnce((_, done) =>
      done(answer),
    );
    return files.pickImage(256);
  }
  expect(
    await pickWith({ assets: [{ type: 'image/png', base64: 'AAAA' }] }),
  ).toBe('data:image/png;base64,AAAA');
  expect(ImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 256,
    maxHeight: 256,
  });
  expect(await pickWith({ didCancel: true })).toBeNull();
  await expect(pickWith({ errorCode: 'others' })).rejects.toThrow(
    'Choose another',
  );
});

test('an export is written in parts, offered to the system and then removed', async () => {
  expect(
    await exportFile(async append => {
      await append('[');
      await append(']');
    }),
  ).toBe(true);
  expect(disk.writeFile.mock.calls.map(([, , text]) => text)).toEqual([
    '',
    '[',
    ']',
  ]);
  expect(
    [
      ...picker.saveDocument.mock.calls,
      ...picker.writeDocuments.mock.calls,
    ][0][0].sourceUris,
  ).toEqual(['file:///app%20cache/data.json']);
  expect(disk.unlink.mock.lastCall[0]).toBe('/app cache/data.json');
});

test('a cancelled or failed export leaves no file behind', async () => {
  picker.writeDocuments.mockRejectedValueOnce(cancelled);
  expect(await exportFile(async () => {})).toBe(false);
  await expect(
    exportFile(() => Promise.reject(new Error('Offline'))),
  ).rejects.toThrow('Offline');
  expect(disk.unlink).toHaveBeenCalledTimes(2);
});
