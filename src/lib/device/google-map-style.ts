import type { MapStyleElement } from 'react-native-maps';

import type { MapPalette } from '@/modules/map/map-view-props';

/** Later rules override earlier ones. */
export function createGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.building }],
    },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}
