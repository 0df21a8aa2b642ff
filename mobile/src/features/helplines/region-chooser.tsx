import { HELPLINE_REGIONS } from '@faith-journal/domain/safety/helplines';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountAction } from '../../components/use-account-action';
import { useDependencies } from '../../state/dependencies-context';
import { updateDevicePreferences } from '../../state/device-preferences';
import { useHelplineRegion } from '../../state/use-helpline-region';
import { AppPressable } from '../../ui/app-pressable';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

// ZZ is the Unicode CLDR code for an unknown region.
const UNLISTED_REGION = { regionCode: 'ZZ', name: 'Somewhere else' };
const REGION_OPTIONS = [...HELPLINE_REGIONS, UNLISTED_REGION];

export function RegionChooser(): ReactElement {
  const savePreferences = useAccountAction(updateDevicePreferences);
  const { accessibility } = useDependencies();
  const { colors } = useTheme();
  const region = useHelplineRegion();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const label = region?.name ?? 'Choose your country';

  function selectRegion({ regionCode, name }: typeof UNLISTED_REGION): void {
    savePreferences({ helplineRegionCode: regionCode });
    setIsExpanded(false);
    accessibility.announceMessage(`${name} selected`);
  }

  return (
    <Card style={styles.card}>
      <AppPressable
        aria-label={region ? `Change country, ${label}` : label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <View style={styles.label}>
          <ListRow icon={MapPin} label={label} />
        </View>
        <Chevron size={18} color={colors.textMuted} />
      </AppPressable>
      {isExpanded && (
        <View role="radiogroup" aria-label="Country" style={styles.options}>
          {REGION_OPTIONS.map((option) => (
            <Chip
              key={option.regionCode}
              role="radio"
              label={option.name}
              isSelected={option === (region ?? UNLISTED_REGION)}
              onPress={() => selectRegion(option)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingBottom: spacing.md,
  },
});
