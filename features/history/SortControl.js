import { StyleSheet, View } from 'react-native';
import { pageStyles } from '../../components/Page';
import SegmentedControl from '../../components/SegmentedControl';
import { useLogbook } from '../../contexts/LogbookContext';
import { changeSettings } from '../../logbook/settings';
import { SPACING } from '../../utils/tokens';

const OPTIONS = [
  { value: 'date', label: 'Date', testID: 'sort-date' },
  { value: 'time', label: 'Time', testID: 'sort-time' },
];

const SortControl = ({ historySort }) => {
  const { applyEdit } = useLogbook();

  return (
    <View style={[pageStyles.column, styles.container]}>
      <SegmentedControl
        label="Sort by"
        options={OPTIONS}
        value={historySort}
        onChange={(value) => applyEdit(changeSettings, { historySort: value })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.small },
});

export default SortControl;
