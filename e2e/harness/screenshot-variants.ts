import { MAX_FONT_SCALE, PHONE_MODELS } from '../../mobile/dev/browser/phone-models';

const { standard, small } = PHONE_MODELS;

const VARIANTS = [
  { name: 'light', size: standard.size, colorScheme: 'light', fontScale: 1 },
  { name: 'dark', size: standard.size, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-dark', size: small.size, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-light', size: small.size, colorScheme: 'light', fontScale: 1 },
  { name: 'small-large-text', size: small.size, colorScheme: 'dark', fontScale: MAX_FONT_SCALE },
  { name: 'large-text', size: standard.size, colorScheme: 'light', fontScale: MAX_FONT_SCALE },
] as const;

export type Variant = (typeof VARIANTS)[number];

/** The variant in which a scenario's steps run. */
export const DEFAULT_VARIANT = VARIANTS[0];

function getVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (variant) return variant;
  const validNames = VARIANTS.map((candidate) => candidate.name).join(', ');
  throw new Error(`SCREENSHOT_VARIANTS must list some of ${validNames}, received "${name}"`);
}

export function listSelectedVariants(): readonly Variant[] {
  return process.env.SCREENSHOT_VARIANTS?.split(',').map(getVariant) ?? VARIANTS;
}
