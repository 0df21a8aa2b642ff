import { formatRelativeDate } from '@faith-journal/domain/calendar/format-date';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import { createExcerpt } from '@faith-journal/domain/text/create-excerpt';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useDrafts, type Draft } from '../../state/use-drafts';
import { useLocaleSettings, useToday } from '../../state/use-local-time';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

function DraftNotice({ draft }: { draft: Draft }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const today = useToday();
  const { usesDayFirstDates } = useLocaleSettings();
  const isLargeText = useLargeText();
  const title = draft.baseEntry ? 'Continue your edit' : 'Continue your check-in';
  const excerpt = createExcerpt(draft.text) || getMoodLabel(draft.mood);
  const summary = `${formatRelativeDate(draft.localDate, usesDayFirstDates, today)} · ${excerpt}`;
  return (
    <AppPressable
      aria-label={`${title}. ${summary}`}
      onPress={() => navigation.navigate('CheckIn', { entryId: draft.entryId })}
    >
      <Card tone="accent" style={styles.card}>
        {!isLargeText && <PencilLine size={20} color={colors.accent} />}
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="accent" numberOfLines={isLargeText ? 3 : 1}>
            {summary}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.accent} />
      </Card>
    </AppPressable>
  );
}

export function DraftNotices(): ReactElement[] {
  return useDrafts().map((draft) => <DraftNotice key={draft.entryId} draft={draft} />);
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
