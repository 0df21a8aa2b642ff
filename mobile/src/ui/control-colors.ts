import { useTheme } from './theme';
import { sceneColors } from './tokens';

/** The `scene` variants are for controls drawn on an illustration. */
export type ControlVariant =
  | 'primary'
  | 'soft'
  | 'surface'
  | 'plain'
  | 'danger'
  | 'scenePrimary'
  | 'sceneOnSky'
  | 'sceneOnGround';

interface ControlColors {
  backgroundColor: string;
  color: string;
}

export function useControlColors(variant: ControlVariant): ControlColors {
  const { colors } = useTheme();
  const colorsByVariant: Record<ControlVariant, ControlColors> = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    soft: { backgroundColor: colors.primarySoft, color: colors.primary },
    surface: { backgroundColor: colors.surface, color: colors.text },
    plain: { backgroundColor: 'transparent', color: colors.primary },
    danger: { backgroundColor: colors.danger, color: colors.onDanger },
    scenePrimary: { backgroundColor: sceneColors.text, color: sceneColors.darkText },
    sceneOnSky: { backgroundColor: sceneColors.control, color: sceneColors.text },
    sceneOnGround: { backgroundColor: sceneColors.controlLight, color: sceneColors.text },
  };
  return colorsByVariant[variant];
}
