import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useLogbook, useSetting } from '../../contexts/LogbookContext';
import { setScrambleLength } from '../../logbook/settings';
import { MAX_SCRAMBLE_LENGTH, MIN_SCRAMBLE_LENGTH, PUZZLES } from '../../puzzles/puzzleTable';
import { isRandomStateLength } from '../../puzzles/scrambleGenerator';
import IntegerField from './IntegerField';

const LengthField = ({ puzzle: { id, name, defaultLength }, length }) => {
  const { applyEdit } = useLogbook();
  const saveLength = (value) => applyEdit(setScrambleLength, id, value);
  const resetButton = (
    <Button
      icon="restore"
      aria-label={`Reset ${name} to ${defaultLength} moves`}
      onPress={() => saveLength(defaultLength)}
      testID={`reset-length-${id}`}
    />
  );

  return (
    <IntegerField
      label={name}
      aria-label={`${name} scramble length`}
      description={isRandomStateLength(id, length) ? 'Random state' : 'Random moves'}
      accessory={length !== defaultLength && resetButton}
      min={MIN_SCRAMBLE_LENGTH}
      max={MAX_SCRAMBLE_LENGTH}
      value={length}
      onCommit={saveLength}
      testID={`length-${id}`}
    />
  );
};

const ScrambleLengthsCard = () => {
  const lengths = useSetting('lengths');

  return (
    <Card title="Scramble length" icon="shuffle-variant">
      <AppText tone="mutedInk">
        At their default lengths, 2x2x2, 3x3x3 and Skewb get a random state: the fairest kind, with
        every position equally likely.
      </AppText>
      {PUZZLES.map((puzzle) => (
        <LengthField key={puzzle.id} puzzle={puzzle} length={lengths[puzzle.id]} />
      ))}
    </Card>
  );
};

export default ScrambleLengthsCard;
