import { darkTheme, lightTheme, type Theme } from '@/components/ui/theme';
import type { MapPalette } from '@/modules/map/map-view-props';

/** Muted, so that the route's grades are the only strong colors on the map. */
export const MAP_PALETTES: Record<Theme['colorScheme'], MapPalette> = {
  dark: {
    colorScheme: 'dark',
    land: '#0F1623',
    road: darkTheme.colors.border,
    building: '#182132',
    park: '#142A26',
    water: '#11263F',
    label: darkTheme.colors.textSecondary,
  },
  light: {
    colorScheme: 'light',
    land: '#E9EDF3',
    road: lightTheme.colors.surface,
    building: '#DDE2EB',
    park: '#D2EBD9',
    water: '#C8DFF7',
    label: lightTheme.colors.textSecondary,
  },
};
