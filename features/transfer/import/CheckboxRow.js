import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CheckableRow from '../../../components/CheckableRow';
import Icon from '../../../components/Icon';

const CheckboxRow = ({ label, description, ...rowProps }) => (
  <CheckableRow role="checkbox" {...rowProps}>
    <Icon
      name={rowProps.isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      tone={rowProps.isChecked ? 'accent' : 'mutedInk'}
      size={26}
    />
    <View style={styles.text}>
      <AppText variant="label" numberOfLines={2}>
        {label}
      </AppText>
      <AppText variant="caption" tone="mutedInk">
        {description}
      </AppText>
    </View>
  </CheckableRow>
);

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});

export default CheckboxRow;
