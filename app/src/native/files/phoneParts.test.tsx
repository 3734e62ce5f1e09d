import {Asset} from 'expo-asset';
import {Image} from 'expo-image';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {phoneFileParts} from './phoneParts';

const {disk, requests} = BlobUtil;
const PHOTO = Buffer.from([0xff, 0xd8, 0x00, 0x80]);

function newTransfer() {
  const controller = new AbortController();
  const transfer = {
    url: 'https://api.example/media',
    authorization: 'Bearer t',
    signal: controller.signal,
    onProgress: jest.fn(),
  };
  return {transfer, abort: () => controller.abort()};
}

test("a capture is copied into its user's own folder, which iOS does not back up", async () => {
  disk.set('/app/tmp/my photo.jpg', PHOTO);
  const folder = await phoneFileParts.openFolder('dana');
  expect(await folder.copyIn('file:///app/tmp/my%20photo.jpg', 'a.jpg')).toBe(4);
  disk.delete('/app/tmp/my photo.jpg');

  const reopened = await phoneFileParts.openFolder('dana');
  expect(await reopened.list()).toEqual([{name: 'a.jpg', size: 4, storedAt: 1799280000000}]);
  expect([...(await reopened.read('a.jpg'))]).toEqual([...PHOTO]);
  expect(await reopened.uriOf('a.jpg')).toBe('file:///app/Documents/media-dana/a.jpg');
  expect(BlobUtil.ios.excludeFromBackupKey.mock.lastCall).toEqual(
    Platform.OS === 'ios' ? ['/app/Documents/media-dana'] : undefined,
  );
  expect(await (await phoneFileParts.openFolder('marcus')).list()).toEqual([]);
});

test('an upload sends its fields before the file, reports progress and passes on any status', async () => {
  const {transfer} = newTransfer();
  const sending = (await phoneFileParts.openFolder('dana')).upload(
    'a.jpg',
    {id: 'a', size: '4'},
    transfer,
  );
  const request = requests.at(-1);
  expect(request.headers).toEqual({
    authorization: 'Bearer t',
    'Content-Type': 'multipart/form-data',
  });
  expect(request.body).toEqual([
    {name: 'id', data: 'a'},
    {name: 'size', data: '4'},
    {name: 'file', filename: 'a.jpg', data: BlobUtil.wrap('/app/Documents/media-dana/a.jpg')},
  ]);
  request.move();
  expect(transfer.onProgress).toHaveBeenCalled();
  request.answer(401, 'expired');
  expect(await sending).toEqual({status: 401, text: 'expired'});
});

test('a download is stored with its type, and is cancelled by its signal', async () => {
  const folder = await phoneFileParts.openFolder('sam');
  const {transfer, abort} = newTransfer();
  const fetching = folder.download('b.part', transfer);
  requests.at(-1).answer(200, 'frames', {'Content-Type': 'video/mp4'});
  expect(await fetching).toEqual({status: 200, contentType: 'video/mp4'});
  await folder.rename('b.part', 'b.mp4');
  await folder.remove('b.part');
  expect(await folder.list()).toMatchObject([{name: 'b.mp4', size: 6}]);

  const stalled = folder.download('c.part', transfer);
  abort();
  await expect(stalled).rejects.toThrow('canceled');
});

test('signing out clears the image caches and what capturing and sharing left, and nothing else', async () => {
  const caches = ['clearMemoryCache', 'clearDiskCache'].map(name =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  const picked =
    Platform.OS === 'ios' ? '/app/tmp/1F2E.MOV' : '/app/Caches/rn_image_picker_lib_temp_1.jpg';
  const left = [
    picked,
    '/app/Caches/Camera',
    '/app/Caches/Camera/1.jpg',
    '/app/Caches/shared',
    '/app/Caches/shared/a.pdf',
  ];
  const font = '/app/Caches/ExponentAsset-1.ttf';
  for (const path of [...left, font]) disk.set(path, PHOTO);
  await phoneFileParts.clearFileCaches();
  expect([...left, font].filter(path => disk.has(path))).toEqual([font]);
  for (const clear of caches) expect(clear).toHaveBeenCalled();
});

test('an asset is read from where the system unpacks it', async () => {
  disk.set('/app/Caches/font.ttf', PHOTO);
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({downloadAsync: async () => ({localUri: 'file:///app/Caches/font.ttf'})});
  expect([...(await phoneFileParts.readAsset(1))]).toEqual([...PHOTO]);
});
