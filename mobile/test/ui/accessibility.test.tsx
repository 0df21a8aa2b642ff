import { screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { AppText } from '../../src/ui/app-text';
import { TabList } from '../../src/ui/tab-list';
import { WritingInput } from '../../src/ui/writing-input';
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

describe('WritingInput', () => {
  it('limits its text to the scale at which a long word fits a narrow window', () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });

    renderWithTheme(<WritingInput aria-label="Journal entry" />);

    expect(screen.root.props.maxFontSizeMultiplier).toBeCloseTo(1.77);
  });
});

describe('TabList', () => {
  it("has the role that the platform's screen reader recognizes", () => {
    renderWithTheme(<TabList />);

    const { role, accessibilityRole } = screen.root.props;
    expect(role ?? accessibilityRole).toBe(Platform.select({ ios: 'tabbar', android: 'tablist' }));
  });
});
