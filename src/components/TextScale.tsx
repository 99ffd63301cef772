import { createContext, use, type PropsWithChildren } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { layout } from '../theme/measures';
import { MAX_TEXT_SCALE, PINNED_TEXT_SCALE } from '../theme/typography';

export const MaxTextScaleContext = createContext(MAX_TEXT_SCALE);

/** For what never scrolls away. Its text grows less, to leave room for the rest. */
export function Pinned({ children }: PropsWithChildren) {
  return (
    <MaxTextScaleContext value={PINNED_TEXT_SCALE}>
      {children}
    </MaxTextScaleContext>
  );
}

/** How many times its usual size text is drawn here. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(1, fontScale), use(MaxTextScaleContext));
}

/** True where large text leaves less room than the smallest phone has. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < 280;
}

/** Shares a wrapping row, or takes a line of its own where its text would get less than `width`. */
export function WrapCell({
  width,
  style,
  ...props
}: ViewProps & { width: number }) {
  const flexBasis = width * useTextScale();
  return (
    <View
      {...props}
      style={[layout.grow, layout.shrink, { flexBasis }, style]}
    />
  );
}
