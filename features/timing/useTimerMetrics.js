import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasSaveFailed, useSetting } from '../../contexts/LogbookContext';
import { useCurrentToast } from '../../contexts/ToastContext';
import useScrambleLayout from '../scramble/useScrambleLayout';

/** The five rows of controls around the scramble and the pad, without the gaps between them. */
const CONTROLS_HEIGHT = 232;
const MESSAGE_HEIGHT = 56;
const GAP_COUNT = 7;
const COMPACT_SCREEN_HEIGHT = 640;
const MIN_PAD_SHARE = 0.34;
/** The pad's height that the hint and the padding take from the digits. */
const PAD_INSET = 44;

/** Shares the screen's free height between the scramble and the pad. */
const useTimerMetrics = () => {
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const gap = height < COMPACT_SCREEN_HEIGHT ? 5 : 10;
  const messageCount = [useHasSaveFailed(), useCurrentToast()].filter(Boolean).length;
  const freeHeight = height - CONTROLS_HEIGHT - GAP_COUNT * gap - messageCount * MESSAGE_HEIGHT;
  const scrambleLayout = useScrambleLayout(freeHeight * (1 - MIN_PAD_SHARE));
  const padHeight = useSetting('scrambleVisible') ? freeHeight - scrambleLayout.height : freeHeight;

  return { gap, scrambleLayout, idleFontSize: Math.max(28, (padHeight - PAD_INSET) * 0.7) };
};

export default useTimerMetrics;
