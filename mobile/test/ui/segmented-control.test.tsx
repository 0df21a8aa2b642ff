import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SegmentedControl } from '../../src/ui/segmented-control';
import { renderWithTheme } from '../adapters/render-with-theme';

const OPTIONS = ['Morning', 'Midday', 'Evening'].map((label) => ({ label, value: label }));

function renderControl(windowMetrics) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...windowMetrics } });
  renderWithTheme(
    <SegmentedControl label="Time of day" options={OPTIONS} value="Morning" onChange={jest.fn()} />,
  );
}

describe('SegmentedControl', () => {
  it.each([
    ['row', 320, 1],
    ['row', 390, 3.57],
    ['column', 320, 3.57],
  ])('is a %s at a width of %d with a font scale of %d', (flexDirection, width, fontScale) => {
    renderControl({ width, fontScale });

    expect(screen.root).toHaveStyle({ flexDirection });
  });

  it('limits the labels in a row to the scale at which the longest fits', () => {
    renderControl({ width: 390, fontScale: 3.57 });

    expect(screen.getByText('Midday').props.maxFontSizeMultiplier).toBeCloseTo(1.58);
  });
});
