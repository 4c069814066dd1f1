import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { MAP_PALETTES } from '@/components/map/map-palette';
import type { MapViewProps, MarkerShape, PolylineShape } from '@/modules/map/map-view-props';

import { GoogleMapView } from './google-map-view';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateCamera = mockAnimateCamera;
    getCamera = async () => ({ center: { latitude: 3, longitude: 4 }, zoom: 12 });
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const DEFAULT_PROPS: MapViewProps = {
  shapes: [],
  palette: MAP_PALETTES.light,
  camera: { center: { lat: 1, lon: 2 }, zoom: 17 },
  isCameraControlled: true,
  pitchDegrees: 0,
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  onGestureStart: jest.fn(),
  onCameraIdle: jest.fn(),
  onTilesLoad: jest.fn(),
};
const NEXT_CAMERA = { center: { lat: 5, lon: 6 }, zoom: 15 };

function buildGap(lengthDegrees: number): PolylineShape {
  const path = [
    { lat: 0, lon: 0 },
    { lat: lengthDegrees, lon: 0 },
  ];
  return {
    kind: 'polyline',
    id: 'gap',
    zIndex: 0,
    path,
    color: '#888888',
    width: 3,
    isDashed: true,
  };
}

function buildLabel(text: string): MarkerShape {
  const label = { text, color: '#000000', fontFamily: 'Inter' };
  const appearance = {
    size: 26,
    fillColor: '#FFFFFF',
    borderColor: '#000000',
    borderWidth: 1,
    label,
  };
  return { kind: 'marker', id: 'label', zIndex: 1, coordinates: { lat: 1, lon: 2 }, appearance };
}

function createMap(overrides: Partial<MapViewProps> = {}) {
  return <GoogleMapView {...DEFAULT_PROPS} {...overrides} />;
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function renderReadyMap(overrides?: Partial<MapViewProps>) {
  render(createMap(overrides));
  act(() => getMapProps().onMapReady());
  mockAnimateCamera.mockClear();
}

beforeEach(() => jest.clearAllMocks());

describe('GoogleMapView camera', () => {
  it('passes a complete initial camera to the Google provider', () => {
    render(createMap());
    expect(getMapProps()).toMatchObject({
      provider: 'google',
      initialCamera: { center: { latitude: 1, longitude: 2 }, zoom: 17, pitch: 0, heading: 0 },
    });
  });

  it('sends no command before the map is ready', () => {
    render(createMap());
    screen.rerender(createMap({ camera: NEXT_CAMERA }));
    expect(mockAnimateCamera).not.toHaveBeenCalled();
  });

  it('animates to a controlled camera', () => {
    renderReadyMap();
    screen.rerender(createMap({ camera: NEXT_CAMERA }));
    expect(mockAnimateCamera.mock.calls).toEqual([
      [{ center: { latitude: 5, longitude: 6 }, zoom: 15, pitch: 0, heading: 0 }],
    ]);
  });

  it('does not interrupt a gesture', () => {
    renderReadyMap();
    screen.rerender(createMap({ camera: NEXT_CAMERA, isCameraControlled: false }));
    expect(mockAnimateCamera).not.toHaveBeenCalled();
  });

  it('changes only the pitch of a camera that the user moved', () => {
    renderReadyMap({ isCameraControlled: false });
    screen.rerender(createMap({ isCameraControlled: false, pitchDegrees: 50 }));
    expect(mockAnimateCamera.mock.calls).toEqual([[{ pitch: 50 }]]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('reports a move with isGesture=%s as %d gestures', (isGesture, gestureCount) => {
    renderReadyMap();
    getMapProps().onRegionChangeStart({}, { isGesture });
    expect(DEFAULT_PROPS.onGestureStart).toHaveBeenCalledTimes(gestureCount);
  });

  it('reports the native camera when a move ends', async () => {
    renderReadyMap();
    await act(async () => getMapProps().onRegionChangeComplete());
    expect(DEFAULT_PROPS.onCameraIdle).toHaveBeenCalledWith({
      center: { lat: 3, lon: 4 },
      zoom: 12,
    });
  });

  it('creates a new map at the current camera when the theme changes', () => {
    renderReadyMap();
    screen.rerender(createMap({ palette: MAP_PALETTES.dark, camera: NEXT_CAMERA }));
    expect(getMapProps()).toMatchObject({
      userInterfaceStyle: 'dark',
      initialCamera: { zoom: 15 },
    });
  });
});

describe('GoogleMapView shapes', () => {
  it('gives dashes a butt cap, in pixels on Android and in metres on iOS', () => {
    renderReadyMap({ shapes: [buildGap(0.001)] });
    const dashLength = Platform.OS === 'android' ? 12 : expect.closeTo(7.17);
    expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [dashLength, dashLength],
    });
  });

  it('lengthens the dashes of a 111 km gap on iOS only', () => {
    renderReadyMap({ shapes: [buildGap(1)] });
    const [dashLength] = screen.UNSAFE_getByType(Polyline).props.lineDashPattern;
    expect(Math.round(dashLength)).toBe(Platform.OS === 'android' ? 12 : 278);
  });

  it('replaces a polyline whose path changes', () => {
    renderReadyMap({ shapes: [buildGap(1)] });
    const firstPolyline = screen.UNSAFE_getByType(Polyline);
    screen.rerender(createMap({ shapes: [buildGap(2)] }));
    expect(screen.UNSAFE_getByType(Polyline) === firstPolyline).toBe(false);
  });

  it('keeps its children in place when the shapes are reordered', () => {
    const shapes = ['a', 'b'].map((id) => ({ ...buildLabel(id), id }));
    renderReadyMap({ shapes });
    screen.rerender(createMap({ shapes: [...shapes].reverse() }));
    expect(screen.getAllByText(/^[ab]$/).map(({ props }) => props.children)).toEqual(['a', 'b']);
  });

  it('stops tracking a marker once it has a layout', () => {
    renderReadyMap({ shapes: [buildLabel('142')] });
    fireEvent(screen.getByText('142'), 'layout');
    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });

  it('tracks a marker again when its appearance changes', () => {
    renderReadyMap({ shapes: [buildLabel('142')] });
    fireEvent(screen.getByText('142'), 'layout');
    screen.rerender(createMap({ shapes: [buildLabel('3.10')] }));
    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);
  });
});
