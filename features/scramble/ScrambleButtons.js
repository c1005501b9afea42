import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useLogbook, useSetting } from '../../contexts/LogbookContext';
import useColumnWidth from '../../hooks/useColumnWidth';
import { changeSettings } from '../../logbook/settings';
import { getPuzzle } from '../../puzzles/puzzleTable';
import { COMPACT_FONT_SCALE } from '../../utils/tokens';
import { useScrambleController } from './ScrambleContext';

const FULL_LABEL_MIN_WIDTH = 360;

const ScrambleButtons = () => {
  const navigation = useNavigation();
  const { applyEdit } = useLogbook();
  const { advanceScramble } = useScrambleController();
  const { hasPreview } = getPuzzle(useSetting('activePuzzle'));
  const isVisible = useSetting('scrambleVisible');
  const hasFullLabel = useColumnWidth() >= FULL_LABEL_MIN_WIDTH;

  return (
    <>
      {hasPreview && (
        <Button
          icon="cube-unfolded"
          aria-label="Preview"
          onPress={() => navigation.navigate('Preview')}
          testID="open-preview"
        />
      )}
      <Button
        icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
        aria-label={isVisible ? 'Hide scramble' : 'Show scramble'}
        onPress={() => applyEdit(changeSettings, { scrambleVisible: !isVisible })}
        testID="toggle-scramble"
      />
      <Button
        icon={hasFullLabel ? undefined : 'refresh'}
        label={hasFullLabel ? 'New scramble' : 'New'}
        aria-label="New scramble"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onPress={advanceScramble}
        testID="new-scramble"
      />
    </>
  );
};

export default ScrambleButtons;
