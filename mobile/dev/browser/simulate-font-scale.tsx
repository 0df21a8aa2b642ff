import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { deviceStore } from './device-store';

const DEFAULT_FONT_SIZE = 14;

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** The multiplier of the enclosing Text, or null outside one. */
const ParentMultiplierContext = createContext<number | null>(null);

function isForwardRefComponent(component: unknown): component is ForwardRefComponent {
  return typeof component === 'object' && component !== null && 'render' in component;
}

/** As on a phone, an undefined maxFontSizeMultiplier inherits, and 0 means no limit. */
function calculateMultiplier(
  { allowFontScaling, maxFontSizeMultiplier }: TextProps,
  fontScale: number,
  parentMultiplier: number | null,
): number {
  if (allowFontScaling === false) return 1;
  if (typeof maxFontSizeMultiplier !== 'number') return parentMultiplier ?? fontScale;
  return Math.min(fontScale, maxFontSizeMultiplier || Infinity);
}

function scaleStyle(style: TextProps['style'], multiplier: number, isNested: boolean): TextStyle {
  const defaultStyle: TextStyle = isNested ? {} : { fontSize: DEFAULT_FONT_SIZE };
  const { fontSize, lineHeight } = StyleSheet.flatten([defaultStyle, style]);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

function scaleComponentText(component: unknown): void {
  if (!isForwardRefComponent(component)) {
    throw new Error('Text and TextInput of react-native-web must be forwardRef components');
  }
  const { render } = component;
  component.render = function ScaledText(props, ref): ReactElement {
    const fontScale = useStore(deviceStore, (state) => state.fontScale);
    const parentMultiplier = useContext(ParentMultiplierContext);
    const multiplier = calculateMultiplier(props, fontScale, parentMultiplier);
    const scaledStyle =
      multiplier === 1 ? null : scaleStyle(props.style, multiplier, parentMultiplier !== null);
    return (
      <ParentMultiplierContext value={multiplier}>
        {render({ ...props, style: [props.style, scaledStyle] }, ref)}
      </ParentMultiplierContext>
    );
  };
}

function publishFontScale(): void {
  const { fontScale } = deviceStore.getState();
  Dimensions.get('window').fontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}

/**
 * react-native-web fixes fontScale at 1 and has no API to change it. This wraps the render
 * functions of Text and TextInput, and overwrites fontScale whenever Dimensions resets it.
 */
export function simulateFontScale(): void {
  scaleComponentText(Text);
  scaleComponentText(TextInput);
  publishFontScale();
  Dimensions.addEventListener('change', publishFontScale);
  deviceStore.subscribe((state, previousState) => {
    // Dimensions notifies useWindowDimensions only on a resize event.
    if (state.fontScale !== previousState.fontScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
