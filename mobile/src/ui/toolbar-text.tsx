import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './app-text';

const MAX_FONT_SCALE = 1.3;

/** Text below an editor. It does not scroll, so more growth would take the editor's space. */
export function ToolbarText(textProps: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}
