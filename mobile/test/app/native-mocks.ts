import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest performs no layout. These sizes give FlashList a 390 x 844 viewport and 100-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Each shape becomes a host element. The real components cost more than the rest of a screen.
jest.mock('react-native-svg', () => {
  const names = [
    'Circle',
    'Defs',
    'G',
    'Line',
    'LinearGradient',
    'Path',
    'Polyline',
    'Polygon',
    'Ellipse',
    'Rect',
    'Stop',
    'Svg',
  ];
  return {
    __esModule: true,
    default: 'Svg',
    ...Object.fromEntries(names.map((name) => [name, name])),
  };
});
