import { render } from '@testing-library/react-native';
import { ReduceMotionContext } from '../../src/ui/reduce-motion';
import { ThemeContext, THEMES } from '../../src/ui/theme';

export function renderWithTheme(element) {
  render(
    <ThemeContext value={THEMES.light}>
      <ReduceMotionContext value={false}>{element}</ReduceMotionContext>
    </ThemeContext>,
  );
}
