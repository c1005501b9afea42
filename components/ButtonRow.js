import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/tokens';

/** Buttons that share a row's width, and wrap when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});

export default ButtonRow;
