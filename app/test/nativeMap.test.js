import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import NativeMap from '../src/components/Map/NativeMap.js';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const [south, north] = [
  { lat: 37.5, lng: 127.03 },
  { lat: 37.52, lng: 127.04 },
];
const coordinates = [
  { latitude: 37.5, longitude: 127.03 },
  { latitude: 37.52, longitude: 127.04 },
];
const EMPTY = { frame: [], lines: [], stops: [], top: 120, bottom: 300, side: 28 };

const draw = (props) => {
  const fitToCoordinates = jest.fn();
  render(<NativeMap {...EMPTY} {...props} />, { createNodeMock: () => ({ fitToCoordinates }) });
  return fitToCoordinates;
};
const propsOf = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);

test("draws the line and the stops, and never the phone's own location", () => {
  draw({
    lines: [{ id: 'route', places: [south, north], color: '#14213D' }],
    stops: [
      { id: 'a', name: '은마아파트', ...south },
      { id: 'b', name: '학원', ...north },
    ],
  });
  expect(propsOf('Polyline')).toMatchObject([{ coordinates, strokeColor: '#14213D' }]);
  expect(propsOf('Marker')).toMatchObject([
    { coordinate: coordinates[0], title: '은마아파트', image: expect.anything() },
    { coordinate: coordinates[1], title: '학원', image: expect.anything() },
  ]);
  expect(screen.root.props.showsUserLocation).toBeFalsy();
});

test('turns the bus in the way that this platform heeds', () => {
  draw({ bus: { ...north, headingDeg: 135 } });
  const [marker] = propsOf('Marker');
  expect(marker.coordinate).toEqual(coordinates[1]);
  expect([marker.rotation, propsOf(Image)[0]?.style.transform]).toEqual(
    Platform.select({ android: [135, undefined], ios: [undefined, [{ rotate: '135deg' }]] })
  );
});

test('fits the frame clear of what floats over it, once ready, and not again for a fix', () => {
  const frame = [south, north];
  const fit = draw({ frame, bus: south });
  expect(fit).not.toHaveBeenCalled();

  fireEvent(screen.root, 'mapReady');
  screen.rerender(<NativeMap {...EMPTY} frame={frame} bus={north} />);
  expect(fit).toHaveBeenCalledTimes(1);
  const [[low, high], { edgePadding }] = fit.mock.calls[0];
  expect(low.latitude).toBeLessThan(south.lat);
  expect(high.longitude).toBeGreaterThan(north.lng);
  expect(edgePadding).toEqual({ top: 120, bottom: 300, left: 28, right: 28 });
});

test('fits nothing while there is nothing to show', () => {
  const fit = draw();
  fireEvent(screen.root, 'mapReady');
  expect(fit).not.toHaveBeenCalled();
});
