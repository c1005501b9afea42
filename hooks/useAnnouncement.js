import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` on a phone when it changes. `aria-live` on text works only in a browser. */
const useAnnouncement = (message) => {
  useEffect(() => {
    if (Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
};

export default useAnnouncement;
