import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../state/account-context';
import type { SyncStatus } from '../state/sync-status';
import { useSyncStatus } from '../state/use-sync-status';
import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { createStylesHook, useTheme } from '../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../ui/tokens';
import { useHasElapsed } from '../ui/use-has-elapsed';
import { useShowSnackbar } from './snackbar-provider';

/** A sync that ends sooner shows no chip, which would only flash. */
const APPEARANCE_DELAY_MS = 600;

interface ChipContent {
  icon: LucideIcon;
  label: string;
  explanation: string;
}

function getChipContent({ isSyncing, queuedCount, rejectedCount }: SyncStatus): ChipContent | null {
  if (isSyncing)
    return { icon: RefreshCw, label: 'Syncing', explanation: 'Syncing with your account.' };
  if (queuedCount > 0) {
    const explanation = 'Saved on this phone. It will sync as soon as there is a connection.';
    return { icon: CloudOff, label: 'Syncing', explanation };
  }
  if (rejectedCount > 0) {
    const explanation =
      'Something is saved only on this phone. It is marked in your Journal or Bible Study.';
    return { icon: CloudAlert, label: 'Not synced', explanation };
  }
  return null;
}

function DelayedChip({ icon: Icon, label, explanation }: ChipContent): ReactElement | null {
  const { syncEngine } = useAccount();
  const { colors } = useTheme();
  const styles = useStyles();
  const showSnackbar = useShowSnackbar();
  const isVisible = useHasElapsed(APPEARANCE_DELAY_MS);

  function handlePress(): void {
    showSnackbar({ message: explanation });
    void syncEngine.requestSync();
  }

  if (!isVisible) return null;
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={explanation}
      onPress={handlePress}
      style={styles.touchArea}
    >
      <View style={styles.chip}>
        <Icon size={13} strokeWidth={2.2} color={colors.primary} />
        <AppText
          variant="smallLabel"
          color="primary"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

/** Shows while records wait for the server. Put it where its appearance moves nothing else. */
export function SyncChip(): ReactElement | null {
  const content = getChipContent(useSyncStatus());
  return content && <DelayedChip {...content} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  label: { fontSize: 12 },
}));
