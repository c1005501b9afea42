import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_MAX_WIDTH, SPACING } from '../utils/tokens';

/** The width of a page's content. Unlike `onLayout`, it is known in the first render. */
const useColumnWidth = () => {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, COLUMN_MAX_WIDTH) - 2 * SPACING.gutter;
};

export default useColumnWidth;
