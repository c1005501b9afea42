import { Platform, StyleSheet } from 'react-native';
import { SPACING } from '../utils/tokens';
import Touchable from './Touchable';

/** The behaviour of a row with the `role` of a switch or a checkbox. */
const CheckableRow = ({ isChecked, onChange, ...touchableProps }) => {
  const toggleValue = () => onChange(!isChecked);

  // react-native-web activates only buttons with Space.
  const handleKeyDown = (event) => {
    if (event.key === ' ') {
      event.preventDefault();
      toggleValue();
    }
  };

  return (
    <Touchable
      style={styles.row}
      aria-checked={isChecked}
      onPress={toggleValue}
      onKeyDown={Platform.OS === 'web' ? handleKeyDown : undefined}
      {...touchableProps}
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.row },
});

export default CheckableRow;
