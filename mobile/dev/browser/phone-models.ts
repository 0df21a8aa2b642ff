export const PHONE_MODELS = {
  standard: {
    size: { width: 390, height: 844 },
    insets: { top: 59, right: 0, bottom: 34, left: 0 },
  },
  small: {
    size: { width: 320, height: 568 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
};

export type PhoneModelName = keyof typeof PHONE_MODELS;

/** The font scale of the largest accessibility text size on iOS. */
export const MAX_FONT_SCALE = 3.571;
