import { screen } from '@testing-library/react-native';
import * as stickerModel from '../../puzzles/stickerModel';
import { STORE_FILE, createStore } from '../../services/store';
import { createMemoryFileSystem } from '../standIns/memoryFileSystem';
import { buildSessionSnapshot } from '../snapshots';
import {
  changeAppState,
  getText,
  listSavedSolves,
  launchApp,
  launchWithResults,
  pressById,
  relaunchApp,
  timeSolve,
  waitForScrambleRefill,
} from './appDriver';

const SAVE_ERROR = 'Could not save solve — try again';

/** Launches on a real store whose previous document has one solve and whose file holds `text`. */
const launchWithStoreText = async (text) => {
  const files = new Map();
  const store = createStore(createMemoryFileSystem(files));
  await store.save(buildSessionSnapshot([1000]));
  await store.save(buildSessionSnapshot([1000, 2000]));
  files.set(STORE_FILE, text);
  return launchApp({ store });
};

describe('a failed write', () => {
  const timeUnsavedSolve = async () => {
    const services = await launchApp();
    services.store.failNextWrite();
    await timeSolve(1000);
    return services;
  };

  it('shows the message and keeps the result', async () => {
    await timeUnsavedSolve();
    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(getText('last-result')).toBe('1.00');
  });

  it('is retried when the app leaves the foreground', async () => {
    const services = await timeUnsavedSolve();
    await changeAppState('background');
    expect(listSavedSolves(services)).toMatchObject([{ timeMs: 1000 }]);
  });

  it('is saved by Retry', async () => {
    const services = await timeUnsavedSolve();
    await pressById('retry-save');
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
    await relaunchApp(services);
    expect(getText('last-result')).toBe('1.00');
  });
});

describe('launching', () => {
  it('says what was recovered from a damaged store file', async () => {
    await launchWithStoreText('{"damaged');
    expect(screen.getByTestId('dialog')).toHaveTextContent(/last good copy, with 1 solve/);
  });

  it('offers to share a damaged store file', async () => {
    const { sharing } = await launchWithStoreText('{"damaged');
    await pressById('share-damaged');
    expect(sharing.sharedFiles).toMatchObject([{ text: '{"damaged' }]);
  });

  it('stops at a store from a newer version', async () => {
    await launchWithStoreText('{"schemaVersion":2}');
    expect(screen.getByText('Your solves are from a newer version')).toBeVisible();
    expect(screen.queryByTestId('timer-pad')).toBeNull();
  });

  it('stops at a failed read until a retry succeeds', async () => {
    const load = jest
      .fn()
      .mockRejectedValueOnce(new Error('I/O error'))
      .mockResolvedValue({ snapshot: buildSessionSnapshot([1000]) });
    await launchApp({ store: { load } });
    expect(screen.getByText('Your solves could not be read')).toBeVisible();
    await pressById('retry-load');
    expect(getText('last-result')).toBe('1.00');
  });
});

describe('a rendering error', () => {
  it('leads to a screen from which the data can be backed up', async () => {
    const { sharing } = await launchWithResults([1000]);
    await waitForScrambleRefill();
    console.error.mockImplementation(() => {});
    jest.spyOn(stickerModel, 'computeStickers').mockImplementation(() => {
      throw new Error('Simulated rendering error');
    });
    await pressById('open-preview', 'back-up');
    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(JSON.parse(sharing.sharedFiles[0].text).solves).toMatchObject([{ timeMs: 1000 }]);
  });
});
