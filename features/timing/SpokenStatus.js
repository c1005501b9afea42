import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import useAnnouncement from '../../hooks/useAnnouncement';

/** Text that only screen readers present. They speak it whenever it changes. */
const SpokenStatus = ({ message }) => {
  useAnnouncement(message);

  return (
    <AppText style={styles.hidden} aria-live="polite" testID="spoken-status">
      {message}
    </AppText>
  );
};

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: '50%', width: 1, height: 1, overflow: 'hidden' },
});

export default SpokenStatus;
