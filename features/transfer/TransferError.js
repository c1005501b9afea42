/** A refused import or restore. `message` is the cause, worded for the user. */
export class TransferError extends Error {
  name = 'TransferError';
}
