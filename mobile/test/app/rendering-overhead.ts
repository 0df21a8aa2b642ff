const FRAME_DURATION_MS = 16;
const FREQUENT_EXPORT_NAMES = [
  'Platform',
  'Pressable',
  'StyleSheet',
  'Text',
  'View',
  'useWindowDimensions',
];

/** Removes costs that exist only under Jest. Call it after Reanimated has loaded. */
export function removeRenderingOverhead() {
  // Reanimated's replacement would run a frame every millisecond.
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);

  // React keeps this object while fake timers replace the global. With a constant time, it never
  // splits a render on a slow machine, and stops capturing a stack after 10,000 elements.
  performance.now = () => 0;

  // Each new worklet captures a stack. Jest raises the limit to 100 frames; this is Node's default.
  Error.stackTraceLimit = 10;

  // Each export is a getter that calls require(), which Jest resolves again on every read.
  const reactNative = jest.requireActual('react-native');
  for (const name of FREQUENT_EXPORT_NAMES) {
    Object.defineProperty(reactNative, name, { value: reactNative[name] });
  }
}
