import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** True on a small phone, and where large text leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < ROOMY_WIDTH;
}
