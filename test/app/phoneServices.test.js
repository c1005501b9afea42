import { getDocumentAsync } from 'expo-document-picker';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import { createServices } from '../../services/createServices';
import { createPhonePlatform } from '../../services/phone/phonePlatform';
import { buildSnapshot } from '../snapshots';
import { disk } from '../standIns/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const OLD = buildSnapshot([{ name: '三阶', results: [1000] }]);
const NEW = buildSnapshot([{ name: '三阶', results: [1000, 2000] }]);
const SHARED_FILE = { name: 'backup.json', mimeType: 'application/json', chunks: ['{"é"', ':1}'] };
const SHARED_URI = 'file:///cache/backup.json';

const { store, picker, sharing } = createServices(createPhonePlatform());

// The fake timers never advance here, as on a phone whose app is in the background.
beforeEach(() => {
  Object.assign(disk, { files: new Map(), capacityBytes: Infinity });
  AppState.currentState = 'background';
});

describe('the phone’s store', () => {
  it('keeps the document in the document directory', async () => {
    await store.save(OLD);
    expect([...disk.files.keys()]).toEqual(['file:///documents/cubetimer.json']);
  });

  it('replaces existing files on later saves', async () => {
    for (const snapshot of [OLD, OLD, NEW]) {
      await store.save(snapshot);
    }
    expect((await store.load()).snapshot).toEqual(NEW);
  });

  it('keeps the old data and closes its handle when the disk fills up', async () => {
    await store.save(OLD);
    disk.capacityBytes = disk.files.get('file:///documents/cubetimer.json').length + 100;
    await expect(store.save(NEW)).rejects.toThrow('No space left');
    expect((await store.load()).snapshot).toEqual(OLD);
    expect(disk.openHandleCount).toBe(0);
  });

  it('finishes a write when the app leaves the foreground part-way', async () => {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementationOnce((eventName, listener) => {
      Promise.resolve('background').then(listener);
      return { remove: () => {} };
    });
    await store.save(NEW);
    expect((await store.load()).snapshot).toEqual(NEW);
  });
});

describe('the phone’s sharing', () => {
  it('writes the file to the cache and opens the share sheet', async () => {
    isAvailableAsync.mockResolvedValue(true);
    await sharing.shareFile(SHARED_FILE);
    expect(disk.files.get(SHARED_URI).toString()).toBe('{"é":1}');
    expect(shareAsync).toHaveBeenCalledWith(SHARED_URI, { mimeType: 'application/json' });
  });

  it('reports the file’s URI when there is no share sheet', async () => {
    isAvailableAsync.mockResolvedValue(false);
    expect(await sharing.shareFile(SHARED_FILE)).toEqual({ unsharedUri: SHARED_URI });
  });
});

describe('the phone’s picker', () => {
  it('resolves with null for a cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickFile()).toBeNull();
  });

  it('sizes and reads a file whose provider reports no size', async () => {
    disk.files.set('file:///cache/DocumentPicker/1.txt', Buffer.from('text'));
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///cache/DocumentPicker/1.txt', name: 'export.txt', size: null }],
    });
    const { name, size, readText } = await picker.pickFile();
    expect([name, size, await readText()]).toEqual(['export.txt', 4, 'text']);
  });
});
