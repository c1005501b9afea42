/** The store file was written by a later release. */
export class NewerStoreError extends Error {
  constructor(schemaVersion) {
    super(`The store has schemaVersion ${schemaVersion}, which this release cannot read`);
    this.name = 'NewerStoreError';
  }
}

/** Another instance of the app holds the store's lock. */
export class StoreLockedError extends Error {
  constructor(lockName) {
    super(`The lock "${lockName}" is held by another instance`);
    this.name = 'StoreLockedError';
  }
}
