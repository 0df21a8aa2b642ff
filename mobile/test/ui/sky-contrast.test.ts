import { MAX_DARK_SKY_MOOD, MOOD_PALETTES } from '../../src/ui/mood-palette';
import { sceneColors } from '../../src/ui/tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB color. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(MOOD_PALETTES)('keeps text readable on the upper sky of mood $value', (palette) => {
  const textColor = palette.value <= MAX_DARK_SKY_MOOD ? sceneColors.text : sceneColors.darkText;
  const { top, middle } = palette.skyColors;

  const ratios = [top, middle].map((skyColor) => calculateContrastRatio(textColor, skyColor));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
