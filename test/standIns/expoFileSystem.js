/**
 * The part of expo-file-system that the phone services use, with the behaviour of its Kotlin and
 * Swift sources in SDK 57. `disk.files` maps a URI to a Buffer.
 */
import { isUtf8 } from 'node:buffer';
import { Platform } from 'react-native';
import { sumBy } from '../../utils/arrays';

export const disk = { files: new Map(), capacityBytes: Infinity, openHandleCount: 0 };

const getExistingBytes = (uri) => {
  if (!disk.files.has(uri)) {
    throw new Error(`${uri} does not exist`);
  }
  return disk.files.get(uri);
};

/** Like `create` and `move`, refuses an existing destination unless `overwrite` deletes it. */
const prepareDestination = (uri, overwrite) => {
  if (disk.files.has(uri) && !overwrite) {
    throw new Error(`${uri} already exists`);
  }
  disk.files.delete(uri);
};

export class File {
  constructor(parent, name) {
    this.uri = name === undefined ? parent : parent.uri + name;
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }

  create({ overwrite } = {}) {
    prepareDestination(this.uri, overwrite);
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  /** On a full disk, `writeBytes` stores what fits and then throws. */
  open() {
    getExistingBytes(this.uri);
    disk.openHandleCount += 1;
    return {
      writeBytes: (bytes) => {
        const freeBytes =
          disk.capacityBytes - sumBy([...disk.files.values()], ({ length }) => length);
        disk.files.set(
          this.uri,
          Buffer.concat([getExistingBytes(this.uri), bytes.subarray(0, freeBytes)]),
        );
        if (bytes.length > freeBytes) {
          throw new Error('No space left on device');
        }
      },
      close: () => {
        disk.openHandleCount -= 1;
      },
    };
  }

  /** Invalid UTF-8 is an error on iOS, and becomes U+FFFD on Android. */
  async text() {
    const bytes = getExistingBytes(this.uri);
    if (Platform.OS === 'ios' && !isUtf8(bytes)) {
      throw new Error('The text encoding of the file cannot be determined');
    }
    return bytes.toString('utf8');
  }

  /** Deletes the destination before it checks the source, and repoints this object. */
  async move(destination, { overwrite } = {}) {
    prepareDestination(destination.uri, overwrite);
    disk.files.set(destination.uri, getExistingBytes(this.uri));
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }

  delete() {
    getExistingBytes(this.uri);
    disk.files.delete(this.uri);
  }
}

const createDirectory = (uri) => ({
  uri,
  list: () =>
    [...disk.files.keys()].filter((key) => key.startsWith(uri)).map((key) => new File(key)),
});

export const Paths = {
  document: createDirectory('file:///documents/'),
  cache: createDirectory('file:///cache/'),
};
