import type { GeneratedTextKind } from '@faith-journal/domain/verses/generated-text';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShowSnackbar } from '../../components/snackbar-provider';
import { useDependencies } from '../../state/dependencies-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

interface ReportRowProps {
  kind: GeneratedTextKind;
  reportText: () => Promise<boolean>;
}

export function ReportRow({ kind, reportText }: ReportRowProps): ReactElement {
  const { dialogs } = useDependencies();
  const styles = useStyles();
  const isLargeText = useLargeText();
  const showSnackbar = useShowSnackbar();
  const [isReporting, setIsReporting] = useState(false);

  async function confirmReport(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Report this ${kind}?`,
      message:
        'If it’s wrong, hurtful or unsafe, we’ll keep a copy for review and replace it. Your journal isn’t included.',
      confirmLabel: 'Report',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsReporting(true);
    const isReported = await reportText();
    setIsReporting(false);
    showSnackbar({
      message: isReported
        ? 'Reported. Thank you for telling us.'
        : 'Your report couldn’t be sent. Please try again.',
    });
  }

  return (
    <View style={[styles.footer, !isLargeText && styles.row]}>
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        AI can make mistakes. Tell us if something isn’t right.
      </AppText>
      <Button
        isCompact
        variant="plain"
        icon={Flag}
        label="Report"
        accessibilityLabel={`Report this ${kind}`}
        isBusy={isReporting}
        onPress={() => void confirmReport()}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    alignItems: 'flex-start',
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  caption: { flexShrink: 1 },
  button: { paddingHorizontal: 0 },
}));
