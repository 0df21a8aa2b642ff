import type { Helpline } from '@faith-journal/domain/safety/helplines';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/button';
import { spacing } from '../ui/tokens';
import { useOpenUrl } from './use-open-url';

function formatTextLabel({ keyword, displayNumber }: NonNullable<Helpline['text']>): string {
  return keyword === null ? `Text ${displayNumber}` : `Text ${keyword} to ${displayNumber}`;
}

/** Each label contains the number, so that it is usable on a device that cannot call or text. */
export function HelplineButtons({ call, text }: Pick<Helpline, 'call' | 'text'>): ReactElement {
  const openUrl = useOpenUrl();
  const contacts = [
    call && { icon: Phone, label: `Call ${call.displayNumber}`, url: call.url },
    text && { icon: MessageCircle, label: formatTextLabel(text), url: text.url },
  ].filter((contact) => contact !== null);

  return (
    <View style={styles.row}>
      {contacts.map(({ icon, label, url }) => (
        <Button
          key={url}
          isCompact
          icon={icon}
          label={label}
          onPress={() => openUrl(url, `That didn’t work here. ${label} from another phone.`)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
