import PromptDialog from '../../components/modals/PromptDialog';
import { MIN_SOLVE_MS } from '../../logbook/solve';
import { parseDuration } from '../../utils/timeText';

const parseSolveTime = (text) => {
  const timeMs = parseDuration(text);
  return timeMs !== null && timeMs >= MIN_SOLVE_MS ? timeMs : null;
};

/** Asks for a raw time. `onSubmit` receives it in milliseconds. */
const TimeEntryDialog = (promptProps) => (
  <PromptDialog
    label="Time"
    description="1234 is 12.34, and 12345 is 1:23.45"
    placeholder="12.34"
    inputMode="decimal"
    parse={parseSolveTime}
    errorMessage="Enter a time of at least 0.30, like 12.34 or 1:02.50"
    {...promptProps}
  />
);

export default TimeEntryDialog;
