import Page from '../components/Page';
import PuzzleRecordsCard from '../features/records/PuzzleRecordsCard';
import RecordsNotice, { RECORDS_AS_OF } from '../features/records/RecordsNotice';
import { PUZZLES } from '../puzzles/puzzleTable';
import { formatCalendarDay } from '../utils/dateText';

const RecordsScreen = () => (
  <Page title="World records" subtitle={`As of ${formatCalendarDay(RECORDS_AS_OF)}`}>
    {PUZZLES.map((puzzle) => (
      <PuzzleRecordsCard key={puzzle.id} puzzle={puzzle} />
    ))}
    <RecordsNotice />
  </Page>
);

export default RecordsScreen;
