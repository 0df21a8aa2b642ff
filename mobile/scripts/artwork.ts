import tokens from '../src/ui/data/tokens.json';

interface Palette {
  skyColors: { top: string; middle: string; horizon: string };
  hillColors: string[];
  groundColor: string;
}

export const DAWN_PALETTE: Palette = {
  skyColors: { top: '#3B4494', middle: '#9C84BC', horizon: '#FBC3A2' },
  hillColors: ['#8674A6', '#514E86'],
  groundColor: '#222650',
};
export const NIGHT_PALETTE: Palette = {
  skyColors: { top: '#1F2558', middle: '#4B4A92', horizon: '#BC8BAE' },
  hillColors: ['#5A5290', '#3C3C76'],
  groundColor: '#23264F',
};

/** The artwork fills a square of 100 units. A larger viewSize shows more around its centre. */
function wrapInSvg(content: string, viewSize: number): string {
  const origin = (100 - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${content}</svg>`;
}

function drawSkyLayer({ skyColors }: Palette): string {
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="68">
      <stop stop-color="${skyColors.top}"/>
      <stop offset="0.55" stop-color="${skyColors.middle}"/>
      <stop offset="1" stop-color="${skyColors.horizon}"/>
    </linearGradient>
    <rect x="-25" y="-25" width="150" height="150" fill="url(#sky)"/>`;
}

/** The hills meet at the centre, so that they also read as the pages of an open book. */
function drawLandscapeLayer({ hillColors, groundColor }: Palette): string {
  return `
    <g fill="${tokens.sceneColors.sun}">
      <circle cx="50" cy="52" r="38" opacity="0.12"/>
      <circle cx="50" cy="52" r="29" opacity="0.22"/>
      <circle cx="50" cy="52" r="20.5"/>
    </g>
    <path fill="${hillColors[0]}" d="M-25 66Q-12 67 0 63C16 57 36 56 50 68C64 56 84 57 100 63Q112 67 125 66V125H-25Z"/>
    <path fill="${hillColors[1]}" d="M-25 77Q-12 78 0 74C16 68 36 66 50 77C64 66 84 68 100 74Q112 78 125 77V125H-25Z"/>
    <path fill="${groundColor}" d="M-25 88Q-12 89 0 85C16 79 36 76 50 86C64 76 84 79 100 85Q112 89 125 88V125H-25Z"/>`;
}

export function drawIcon(palette: Palette): string {
  return wrapInSvg(drawSkyLayer(palette) + drawLandscapeLayer(palette), 100);
}

// Android's launcher shows the central two thirds of an adaptive icon.
export const ADAPTIVE_VIEW_SIZE = 150;

export function drawAdaptiveBackground(): string {
  return wrapInSvg(drawSkyLayer(DAWN_PALETTE), ADAPTIVE_VIEW_SIZE);
}

export function drawAdaptiveForeground(): string {
  return wrapInSvg(drawLandscapeLayer(DAWN_PALETTE), ADAPTIVE_VIEW_SIZE);
}

export function drawSplashImage(palette: Palette): string {
  const content = `
    <mask id="disc"><circle cx="50" cy="50" r="50" fill="white"/></mask>
    <g mask="url(#disc)">${drawSkyLayer(palette)}${drawLandscapeLayer(palette)}</g>`;
  return wrapInSvg(content, 100);
}

/** White on transparent: Android uses only the alpha channel. */
export function drawGlyph(viewSize: number): string {
  const content = `
    <path fill="white" d="M33.5 51A16.5 16.5 0 0 1 66.5 51Q57 52 50 56.5Q43 52 33.5 51Z"/>
    <g fill="none" stroke="white" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
      <path d="M50 27V20M33 34L28 29M67 34L72 29"/>
      <path d="M18 61C28 56 41 58 50 65C59 58 72 56 82 61"/>
      <path d="M23 70.5C32 68 42 70 50 76C58 70 68 68 77 70.5"/>
    </g>`;
  return wrapInSvg(content, viewSize);
}
