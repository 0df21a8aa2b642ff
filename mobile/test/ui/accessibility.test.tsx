import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { AppText } from '../../src/ui/app-text';
import { TabList } from '../../src/ui/tab-list';
import { renderWithTheme } from '../adapters/render-with-theme';

describe('AppText', () => {
  it.each([
    [20, 1.68, 320],
    [20, 2.17, 390],
    [20, 2.65, 768],
    [46, 1, 320],
  ])('limits %d-point text to a scale of %d at a width of %d', (fontSize, expectedScale, width) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width } });

    renderWithTheme(
      <AppText variant="scripture" style={{ fontSize }}>
        unrighteousness.
      </AppText>,
    );

    expect(screen.root.props.maxFontSizeMultiplier).toBeCloseTo(expectedScale);
  });
});

describe('TabList', () => {
  it("has the role that the platform's screen reader recognizes", () => {
    renderWithTheme(<TabList />);

    const { role, accessibilityRole } = screen.root.props;
    expect(role ?? accessibilityRole).toBe(Platform.select({ ios: 'tabbar', android: 'tablist' }));
  });
});
