import type { GeneratedTextKind } from '@faith-journal/domain/verses/generated-text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../state/use-announcement';
import { useGeneratedText } from '../../state/use-generated-text';
import { Button } from '../../ui/button';
import { CenteredMessage } from '../../ui/centered-message';
import { IconBadge } from '../../ui/icon-badge';
import type { DisplayedPassage } from './displayed-passage';
import { GeneratedArticle } from './generated-article';
import { PanelSkeleton } from './panel-skeleton';

const KIND_DESCRIPTIONS: Record<GeneratedTextKind, string> = {
  story: 'AI can write a short story that brings this verse into an ordinary day.',
  study: 'AI can explain this verse’s context and meaning, with a few questions to sit with.',
  prayer: 'AI can turn this verse into a short prayer, to pray one step at a time.',
};

interface GeneratedPanelProps {
  kind: GeneratedTextKind;
  passage: DisplayedPassage;
  onRequestConsent: () => void;
}

export function GeneratedPanel({
  kind,
  passage,
  onRequestConsent,
}: GeneratedPanelProps): ReactElement {
  const state = useGeneratedText(passage.verseRef, kind);
  const title = {
    loading: `Preparing your ${kind}…`,
    ready: `Your ${kind} is ready`,
    offline: 'You’re offline',
    failed: "Couldn't prepare this today",
    consentUnset: `A ${kind} for this verse`,
    consentDeclined: 'AI is turned off',
  }[state.status];
  useAnnouncement(title);

  switch (state.status) {
    case 'loading':
      return <PanelSkeleton label={title} />;
    case 'ready':
      return <GeneratedArticle kind={kind} passage={passage} generatedText={state} />;
    case 'offline':
      return (
        <CenteredMessage
          illustration={<IconBadge icon={WifiOff} />}
          title={title}
          message={`This ${kind} will appear once you’re connected.`}
        >
          <Button
            isCompact
            variant="soft"
            icon={RefreshCw}
            label="Retry"
            onPress={state.retryRequest}
          />
        </CenteredMessage>
      );
    case 'failed':
      return (
        <CenteredMessage illustration={<IconBadge icon={CloudOff} />} title={title}>
          <Button isCompact icon={RefreshCw} label="Retry" onPress={state.retryRequest} />
        </CenteredMessage>
      );
    case 'consentUnset':
    case 'consentDeclined':
      return (
        <CenteredMessage
          illustration={<IconBadge icon={Sparkles} />}
          title={title}
          message={KIND_DESCRIPTIONS[kind]}
        >
          <Button isCompact variant="soft" label="Turn on AI" onPress={onRequestConsent} />
        </CenteredMessage>
      );
  }
}
