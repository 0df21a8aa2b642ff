import type { GeneratedTextKind } from '@faith-journal/domain/verses/generated-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../state/use-settings';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/tokens';
import type { DisplayedPassage } from './displayed-passage';
import { GeneratedPanel } from './generated-panel';

const PANEL_OPTIONS: { value: GeneratedTextKind; label: string }[] = [
  { value: 'story', label: 'Story' },
  { value: 'study', label: 'Study' },
  { value: 'prayer', label: 'Prayer' },
];

interface VersePanelsProps {
  passage: DisplayedPassage;
  onRequestConsent: () => void;
}

/** Mounts only the selected panel, so a text is generated when its panel first opens. */
export function VersePanels({ passage, onRequestConsent }: VersePanelsProps): ReactElement {
  const { aiConsent } = useSettings();
  const [kind, setKind] = useState<GeneratedTextKind>('story');

  function openPanel(selectedKind: GeneratedTextKind): void {
    setKind(selectedKind);
    if (aiConsent === 'unset') onRequestConsent();
  }

  return (
    <View style={styles.panels}>
      <SegmentedControl
        label="Explore this verse"
        options={PANEL_OPTIONS}
        value={kind}
        onChange={openPanel}
      />
      <GeneratedPanel
        key={kind}
        kind={kind}
        passage={passage}
        onRequestConsent={onRequestConsent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flexGrow: 1, gap: spacing.xs },
});
