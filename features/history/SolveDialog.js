import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import CopyButton from '../../components/CopyButton';
import Dialog from '../../components/modals/Dialog';
import { useDialog } from '../../components/modals/DialogProvider';
import { useActiveSession } from '../../contexts/LogbookContext';
import { getResultMs } from '../../logbook/solve';
import { findInBlocks } from '../../logbook/solveBlocks';
import { formatDateTime } from '../../utils/dateText';
import { formatDuration, formatResult } from '../../utils/timeText';
import { SPACING } from '../../utils/tokens';
import { useScrambleController } from '../scramble/ScrambleContext';
import ScrambleText from '../scramble/ScrambleText';
import SolveBadges from '../solves/SolveBadges';
import usePenaltyToggles from '../solves/usePenaltyToggles';
import useSolveActions from './useSolveActions';

/** A solve's details and actions. It shows the stored version of `selectedSolve`, so edits appear. */
const SolveDialog = ({ selectedSolve, onRetry }) => {
  const { showDialog, closeDialog } = useDialog();
  const { retryScramble } = useScrambleController();
  const solve = findInBlocks(useActiveSession().solveBlocks, selectedSolve) ?? selectedSolve;
  const { plus2Props, dnfProps } = usePenaltyToggles(solve);
  const { promptNote, promptMove, confirmDelete } = useSolveActions(solve);
  const hasScramble = solve.scramble !== '';
  const hasDifferentRawTime = solve.timeMs > 0 && solve.timeMs !== getResultMs(solve);

  const reopenDialog = () => showDialog(<SolveDialog selectedSolve={solve} onRetry={onRetry} />);

  const handleRetry = () => {
    closeDialog();
    retryScramble(solve.scramble);
    onRetry();
  };

  return (
    <Dialog title={formatDateTime(solve.createdAt)} onDismiss={closeDialog} hasCloseButton>
      <View style={styles.result}>
        <AppText variant="time" style={styles.time} maxFontSizeMultiplier={1.4}>
          {formatResult(getResultMs(solve))}
        </AppText>
        <SolveBadges solve={solve} />
        {hasDifferentRawTime && (
          <AppText tone="mutedInk">{`Timed ${formatDuration(solve.timeMs)}`}</AppText>
        )}
      </View>
      {hasScramble ? (
        <ScrambleText text={solve.scramble} testID="solve-scramble" />
      ) : (
        <AppText tone="mutedInk">No scramble</AppText>
      )}
      {solve.note !== '' && (
        <AppText tone="mutedInk" selectable testID="solve-note-text">
          {solve.note}
        </AppText>
      )}
      <ButtonRow>
        <Button {...plus2Props} testID="solve-plus2" />
        <Button {...dnfProps} testID="solve-dnf" />
        {hasScramble && (
          <Button label="Retry scramble" onPress={handleRetry} testID="solve-retry" />
        )}
        {hasScramble && (
          <CopyButton label="Copy scramble" getText={() => solve.scramble} testID="solve-copy" />
        )}
        <Button
          label={solve.note === '' ? 'Add note' : 'Edit note'}
          onPress={() => promptNote(reopenDialog)}
          testID="solve-note"
        />
        {promptMove && <Button label="Move to…" onPress={promptMove} testID="solve-move" />}
        <Button
          label="Delete"
          icon="trash-can-outline"
          onPress={confirmDelete}
          testID="solve-delete"
        />
      </ButtonRow>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  time: { fontSize: 34 },
});

export default SolveDialog;
