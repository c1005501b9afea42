import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useActiveSession } from '../../contexts/LogbookContext';
import { getNewestSolve } from '../../logbook/solveBlocks';
import { COMPACT_FONT_SCALE } from '../../utils/tokens';
import usePenaltyToggles from '../solves/usePenaltyToggles';
import CurrentAverages from './CurrentAverages';

/** The last result's penalty toggles, either side of the current averages. */
const ResultRow = () => {
  const session = useActiveSession();
  const { plus2Props, dnfProps } = usePenaltyToggles(getNewestSolve(session.solveBlocks));
  const sharedProps = { style: styles.toggle, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

  return (
    <View style={styles.row}>
      <Button {...plus2Props} {...sharedProps} testID="toggle-plus2" />
      <CurrentAverages session={session} />
      <Button {...dnfProps} {...sharedProps} testID="toggle-dnf" />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: { minWidth: '16%' },
});

export default ResultRow;
