import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChoiceDialog from '../../../components/modals/ChoiceDialog';
import { useDialog } from '../../../components/modals/DialogProvider';
import { listPuzzleSessions } from '../../../logbook/snapshot';
import { PUZZLES, getPuzzle } from '../../../puzzles/puzzleTable';
import { RADII, SPACING } from '../../../utils/tokens';
import CheckboxRow from './CheckboxRow';
import { describeContents, describeOutcome } from './rowText';

const PUZZLE_OPTIONS = PUZZLES.map(({ id, name }) => ({ value: id, label: name }));

/** One session of the file. `onChoose(choiceName, key, value)` changes an entry of the choices. */
const ImportRow = ({ row, snapshot, onChoose }) => {
  const { showDialog } = useDialog();
  const { index, source, puzzleId, destination } = row;

  const promptPuzzle = () =>
    showDialog(
      <ChoiceDialog
        title="Which puzzle is this?"
        options={PUZZLE_OPTIONS}
        value={puzzleId}
        onChoose={(value) => onChoose('puzzleIdBySource', index, value)}
      />,
    );

  const promptSession = () =>
    showDialog(
      <ChoiceDialog
        title="Join which session?"
        options={listPuzzleSessions(snapshot, puzzleId).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={destination.session.id}
        onChoose={(value) => onChoose('joinSessionIdByPuzzle', puzzleId, value)}
      />,
    );

  return (
    <Card style={styles.row} testID="import-row">
      <CheckboxRow
        label={source.name}
        description={describeContents(row)}
        isChecked={row.isSelected}
        onChange={(isSelected) => onChoose('selectedBySource', index, isSelected)}
      />
      <AppText variant="caption">{describeOutcome(row)}</AppText>
      {source.isPuzzleSuggested && (
        <Button
          label={`Not ${getPuzzle(puzzleId).name}? Change puzzle`}
          onPress={promptPuzzle}
          testID="import-change-puzzle"
        />
      )}
      {destination?.kind === 'joined' && (
        <Button
          label="Join another session"
          onPress={promptSession}
          testID="import-change-session"
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, marginBottom: SPACING.small, padding: SPACING.row, borderRadius: RADII.row },
});

export default ImportRow;
