import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useAnnouncement } from '../state/use-announcement';
import { AppText, MAX_FONT_SCALES } from '../ui/app-text';
import { useSmallWindow } from '../ui/use-small-window';

interface StepTitleProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

/** The heading of a step, announced to screen readers when the step opens. */
export function StepTitle({ title, style }: StepTitleProps): ReactElement {
  const isSmallWindow = useSmallWindow();
  useAnnouncement(title);
  return (
    <AppText
      role="heading"
      variant={isSmallWindow ? 'title' : 'display'}
      maxFontSizeMultiplier={MAX_FONT_SCALES.display}
      style={style}
    >
      {title}
    </AppText>
  );
}
