import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PHONE_MODELS } from './phone-models';

/** A window wider than the small phone has a notch. phone-screen.css uses the same breakpoint. */
export function SimulatedSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const { small, standard } = PHONE_MODELS;
  const { insets } = width > small.size.width ? standard : small;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
