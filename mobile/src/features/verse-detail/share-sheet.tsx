import { getBundledTranslation } from '@faith-journal/domain/bible/translations';
import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../state/dependencies-context';
import { useAnnouncement } from '../../state/use-announcement';
import { useVerseText } from '../../state/use-verse-text';
import { AppText } from '../../ui/app-text';
import { BottomSheet } from '../../ui/bottom-sheet';
import { BundledTranslationControl } from '../../ui/bundled-translation-control';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { radius } from '../../ui/tokens';
import type { DisplayedPassage } from './displayed-passage';
import { VersePicture } from './verse-picture';

const TITLE = 'Share as a picture';
const FAILURE_MESSAGE = 'The picture couldn’t be shared. Please try again.';

interface ShareSheetProps {
  passage: DisplayedPassage;
  settingIndex: number;
  onClose: () => void;
}

/** Captures the preview itself, because iOS can return a blank image for an off-screen view. */
export function ShareSheet({ passage, settingIndex, onClose }: ShareSheetProps): ReactElement {
  const { fileTransfer } = useDependencies();
  const [translation, setTranslation] = useState(getBundledTranslation(passage.translation));
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const verseText = useVerseText(passage.verseRef, translation);
  const pictureRef = useRef<View>(null);
  const reference = formatRef(passage.verseRef);
  useAnnouncement(TITLE);
  useAnnouncement(status === 'failed' ? FAILURE_MESSAGE : null);

  function sharePicture(): void {
    if (!pictureRef.current) return;
    setStatus('sharing');
    fileTransfer
      .shareViewImage(`${reference}.png`, pictureRef.current)
      .then(onClose, () => setStatus('failed'));
  }

  const footer = (
    <>
      {status === 'failed' && (
        <AppText role="alert" variant="caption" color="danger" isCentered>
          {FAILURE_MESSAGE}
        </AppText>
      )}
      <Button
        icon={Share}
        label="Share picture"
        isBusy={status === 'sharing'}
        onPress={sharePicture}
      />
    </>
  );
  return (
    <BottomSheet label={TITLE} footer={footer}>
      <View style={styles.header}>
        <BundledTranslationControl value={translation} onChange={setTranslation} />
        <IconButton icon={X} label="Close" variant="soft" onPress={onClose} />
      </View>
      {passage.verseText.copyright !== null && (
        <AppText variant="caption" color="textMuted">
          The {passage.translation} can’t be shared, as it’s under copyright.
        </AppText>
      )}
      <View style={styles.preview}>
        <VersePicture
          viewRef={pictureRef}
          reference={reference}
          verseText={verseText}
          settingIndex={settingIndex}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Rounds the preview only. Transparent corners in the file would turn black in some apps.
  preview: { overflow: 'hidden', borderRadius: radius.card },
});
