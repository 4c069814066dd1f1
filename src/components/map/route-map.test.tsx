import { act, fireEvent, screen } from '@testing-library/react-native';
import { useMemo } from 'react';

import type { MapViewProps } from '@/modules/map/map-view-props';
import { buildRoute } from '@/modules/map/route';
import { renderComponent } from '@tests/support/render-component';
import { buildNorthboundSamples, getPositionNorth } from '@tests/support/route-overlays';

import { RouteMap, type RouteMapProps } from './route-map';

const USER_CAMERA = { center: getPositionNorth(500), zoom: 12 };
const MapView = jest.fn((_props: MapViewProps) => null);

type TestMapProps = Partial<RouteMapProps> & { sampleCount?: number };

function TestMap({ sampleCount = 3, ...options }: TestMapProps) {
  const route = useMemo(
    () => buildRoute(buildNorthboundSamples(Array(sampleCount).fill({}))),
    [sampleCount],
  );
  return <RouteMap {...options} route={route} layout="fullScreen" summary="A route of 40 m" />;
}

function renderMap(props: TestMapProps = {}) {
  renderComponent(<TestMap {...props} />, { MapView });
}

function getViewProps() {
  return MapView.mock.lastCall![0];
}

function panMap() {
  act(() => getViewProps().onGestureStart());
  act(() => getViewProps().onCameraIdle(USER_CAMERA));
}

describe('route map camera', () => {
  it('follows the end of the route', () => {
    renderMap({ followZoom: 17 });
    screen.rerender(<TestMap followZoom={17} sampleCount={4} />);
    expect(getViewProps().camera).toEqual({ center: getPositionNorth(60), zoom: 17 });
  });

  it('keeps following after its own animation ends', () => {
    renderMap({ followZoom: 17 });
    act(() => getViewProps().onCameraIdle(USER_CAMERA));
    expect(getViewProps().isCameraControlled).toBe(true);
  });

  it('stops following when the user pans', () => {
    renderMap({ followZoom: 17 });
    panMap();
    screen.rerender(<TestMap followZoom={17} sampleCount={4} />);
    expect(getViewProps()).toMatchObject({ camera: USER_CAMERA, isCameraControlled: false });
  });

  it('follows again after Recentre', () => {
    renderMap({ followZoom: 17 });
    panMap();
    fireEvent.press(screen.getByRole('button', { name: 'Recentre' }));
    expect(getViewProps().camera).toEqual({ center: getPositionNorth(40), zoom: 17 });
  });

  it('moves to a new focus even after a pan', () => {
    renderMap();
    panMap();
    screen.rerender(<TestMap focusPositions={[getPositionNorth(40)]} />);
    expect(getViewProps().camera.center.lat).toBeCloseTo(getPositionNorth(40).lat, 8);
  });

  it('moves to a selected position at the zoom that the user chose', () => {
    renderMap();
    panMap();
    screen.rerender(<TestMap markedPosition={getPositionNorth(20)} />);
    expect(getViewProps()).toMatchObject({
      camera: { center: getPositionNorth(20), zoom: 12 },
      isCameraControlled: true,
    });
  });

  it("stays where the user panned when the phone's position changes", () => {
    renderMap({ followZoom: 17 });
    panMap();
    screen.rerender(<TestMap followZoom={17} markedPosition={getPositionNorth(20)} />);
    expect(getViewProps().camera).toEqual(USER_CAMERA);
  });

  it('tilts for 3D', () => {
    renderMap();
    fireEvent.press(screen.getByRole('radio', { name: '3D' }));
    expect(getViewProps().pitchDegrees).toBe(50);
  });
});

describe('route map content', () => {
  it('has a text summary', () => {
    renderMap();
    expect(screen.getByRole('img', { name: 'A route of 40 m' })).toBeOnTheScreen();
  });

  it('does not let the 2D and 3D segments grow over the other controls', () => {
    renderMap();
    expect(screen.getByRole('radio', { name: '3D' })).not.toHaveStyle({ flexGrow: 1 });
  });

  it('keeps the other shapes identical when a position is marked', () => {
    renderMap({ followZoom: 17 });
    const previousShapes = getViewProps().shapes;
    screen.rerender(<TestMap followZoom={17} markedPosition={getPositionNorth(20)} />);
    expect(getViewProps().shapes.filter((shape) => !previousShapes.includes(shape))).toMatchObject([
      { kind: 'marker', coordinates: getPositionNorth(20) },
    ]);
  });

  it('shows a placeholder when there is no position yet', () => {
    renderMap({ sampleCount: 0 });
    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });

  it('is unavailable without an API key', () => {
    renderComponent(<TestMap />, { MapView: null });
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  it('is unavailable when no tiles load within 12 s', () => {
    renderMap();
    act(() => jest.advanceTimersByTime(12_000));
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  it('becomes available when tiles load late', () => {
    renderMap();
    act(() => jest.advanceTimersByTime(12_000));
    act(() => getViewProps().onTilesLoad());
    expect(screen.queryByText('Map unavailable')).toBeNull();
  });
});
