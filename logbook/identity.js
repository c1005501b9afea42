import { getCurrentIsoDate } from '../utils/dateText';

/** The `id` and `createdAt` of a new record. Edits take them as arguments to remain pure. */
export const createIdentity = (createId) => ({ id: createId(), createdAt: getCurrentIsoDate() });
