import Button from '../../components/Button';
import { useDialog } from '../../components/modals/DialogProvider';
import { COMPACT_FONT_SCALE } from '../../utils/tokens';
import { useScramble } from '../scramble/ScrambleContext';
import ScrambleText from '../scramble/ScrambleText';
import TimeEntryDialog from '../solves/TimeEntryDialog';
import useRecordSolve from '../solves/useRecordSolve';

/** Adds a time from a physical timer, for the current scramble. */
const TypeTimeButton = () => {
  const { showDialog } = useDialog();
  const { text } = useScramble();
  const recordSolve = useRecordSolve();

  const promptTime = () =>
    showDialog(
      <TimeEntryDialog title="Type in a time" onSubmit={(timeMs) => recordSolve({ timeMs })}>
        <ScrambleText text={text} tone="mutedInk" />
      </TimeEntryDialog>,
    );

  return (
    <Button
      label="Add time"
      icon="plus"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      disabled={text === null}
      onPress={promptTime}
      testID="type-time"
    />
  );
};

export default TypeTimeButton;
