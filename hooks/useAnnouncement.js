import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` when it changes. iOS has no live regions; elsewhere `aria-live` does this. */
const useAnnouncement = (message) => {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
};

export default useAnnouncement;
