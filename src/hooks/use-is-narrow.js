import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone or with a large font, where side-by-side content does not fit. */
export function useIsNarrow() {
  const { fontScale } = useWindowDimensions();
  const { width } = useSafeAreaFrame();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
