import tokens from './data/tokens.json';

export const { spacing, radius, typography, faceColor } = tokens;

/** Colours of content drawn on an illustration, identical in both themes. */
export const { sceneColors } = tokens;

export const MIN_TOUCH_SIZE = 44;
/** Horizontal padding of every screen. */
export const SCREEN_PADDING = spacing.xl;
