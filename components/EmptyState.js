import { StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/tokens';
import AppText from './AppText';
import IconTile from './IconTile';

/** Says why there is nothing to show. `children` are the buttons that lead on. */
const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.container}>
    <IconTile icon={icon} size={52} />
    <AppText variant="heading" role="heading" aria-level={2} style={styles.text}>
      {title}
    </AppText>
    {message && (
      <AppText tone="mutedInk" style={styles.text}>
        {message}
      </AppText>
    )}
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    padding: SPACING.section,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: SPACING.small },
});

export default EmptyState;
