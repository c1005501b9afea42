import { format } from 'date-fns/format';

/** The `createdAt` of an imported solve that has no date. */
export const UNDATED = '1970-01-01T00:00:00.000Z';

const DATE_PATTERN = 'd MMM yyyy';

const formatInLocalZone = (isoDate, pattern) =>
  isoDate === UNDATED ? 'No date' : format(new Date(isoDate), pattern);

export const formatDate = (isoDate) => formatInLocalZone(isoDate, DATE_PATTERN);

export const formatDateTime = (isoDate) => formatInLocalZone(isoDate, `${DATE_PATTERN}, HH:mm`);

/** Formats a `YYYY-MM-DD` calendar day, which is the same day in every time zone. */
export const formatCalendarDay = (day, pattern = DATE_PATTERN) =>
  formatInLocalZone(`${day}T12:00:00`, pattern);

export const formatFileDate = (isoDate) => formatInLocalZone(isoDate, 'yyyy-MM-dd-HHmm');

export const getCurrentIsoDate = () => new Date().toISOString();
