import AppText from '../../components/AppText';
import { formatCalendarDay } from '../../utils/dateText';
import worldRecords from './worldRecords.json';

export const RECORDS_AS_OF = worldRecords[0].asOf;

/** The notice that the World Cube Association requires, in its wording. */
const RecordsNotice = () => (
  <AppText variant="caption" tone="mutedInk">
    This information is based on competition results owned and maintained by the World Cube
    Association, published at https://worldcubeassociation.org/results as of{' '}
    {formatCalendarDay(RECORDS_AS_OF, 'MMMM d, yyyy')}.
  </AppText>
);

export default RecordsNotice;
