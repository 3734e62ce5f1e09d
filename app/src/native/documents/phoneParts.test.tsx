import {getDocumentAsync} from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {phoneDocumentParts} from './phoneParts';

const {shareFile, shareText, pickDocument} = phoneDocumentParts;
const pdf = (name: string) => ({
  name,
  mimeType: 'application/pdf',
  bytes: new Uint8Array([37, 0, 255]),
});

test('a file is shared from the cache folder, and goes when the next one is', async () => {
  await shareFile(pdf('first.pdf'));
  await shareFile(pdf('김 1.pdf'));
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///app/Caches/shared/%EA%B9%80%201.pdf',
      type: 'application/pdf',
    }),
  );
  expect(await BlobUtil.fs.ls('/app/Caches/shared')).toEqual(['김 1.pdf']);
  expect([...BlobUtil.disk.get('/app/Caches/shared/김 1.pdf')]).toEqual([37, 0, 255]);
});

test('cancelling a sheet or the picker is no error', async () => {
  Share.cancels = true;
  expect(
    await Promise.all([shareFile(pdf('a.pdf')), shareText('ABCD'), pickDocument(['text/csv'])]),
  ).toEqual([undefined, undefined, null]);
});

test("a picked document's size is known before it is read, even if its provider gives none", async () => {
  BlobUtil.disk.set('/app/Caches/my list.csv', Buffer.from('a,b'));
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{name: 'my list.csv', uri: 'file:///app/Caches/my%20list.csv'}],
  });
  const picked = await pickDocument(['text/csv']);
  expect(picked).toMatchObject({name: 'my list.csv', size: 3});
  expect(Buffer.from(await picked.read()).toString()).toBe('a,b');
});
