import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';

/** A heading between Previous and Next buttons, which call `onStep` with -1 and 1. */
const Stepper = ({ noun, title, caption, hasPrevious, hasNext, onStep }) => (
  <View style={styles.row}>
    <Button
      icon="chevron-left"
      aria-label={`Previous ${noun}`}
      disabled={!hasPrevious}
      onPress={() => onStep(-1)}
    />
    <View style={styles.heading} accessible aria-live="polite">
      <AppText variant="label" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" tone="mutedInk" style={styles.text}>
        {caption}
      </AppText>
    </View>
    <Button
      icon="chevron-right"
      aria-label={`Next ${noun}`}
      disabled={!hasNext}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  text: { textAlign: 'center' },
});

export default Stepper;
