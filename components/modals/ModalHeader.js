import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The title of a dialog or a sheet, with a close button if `onClose` is given. */
const ModalHeader = ({ title, titleId, onClose, closeTestID }) => (
  <View style={styles.header}>
    <AppText
      variant="heading"
      role="heading"
      id={titleId}
      style={styles.title}
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </AppText>
    {onClose && (
      <Touchable style={styles.close} aria-label="Close" onPress={onClose} testID={closeTestID}>
        <Icon name="close" />
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    paddingRight: SPACING.tight,
    paddingTop: SPACING.tight,
  },
  title: { flex: 1, paddingVertical: SPACING.row, paddingRight: SPACING.row },
  close: { alignItems: 'center', justifyContent: 'center' },
});

export default ModalHeader;
