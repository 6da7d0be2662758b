import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import movingBus from '../../../../assets/markers/bus.png';
import standingBus from '../../../../assets/markers/standingBus.png';
import { coordinate } from '../coordinate.js';

const NativeBus = ({ bus }) => {
  const image = Number.isFinite(bus.headingDeg) ? movingBus : standingBus;
  const turn = bus.headingDeg ?? 0;
  const place = { coordinate: coordinate(bus), anchor: { x: 0.5, y: 0.5 }, zIndex: 1 };

  // Apple Maps ignores a marker's rotation, and Android clips a child view.
  return Platform.OS === 'ios' ? (
    <Marker {...place}>
      <Image source={image} style={{ transform: [{ rotate: `${turn}deg` }] }} />
    </Marker>
  ) : (
    <Marker {...place} image={image} rotation={turn} flat tracksViewChanges={false} />
  );
};

export default NativeBus;
