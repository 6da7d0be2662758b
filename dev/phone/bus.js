import { bearingDeg, distanceM } from '@majung/rules/geo';

const TOWN_SPEED_MPS = 8;

/** The bus that the phone rides in. It follows legs, `{to, speedMps?}` or `{haltMs}`, in order. */
export const createBus = (start) => {
  let place = { lat: start.lat, lng: start.lng };
  let legs = [];
  let braking = false;

  /** Spends up to `ms` on the first leg, and returns what is left of it. */
  const follow = (ms) => {
    const [leg] = legs;
    const neededMs = leg.to ? (distanceM(place, leg.to) / leg.speedMps) * 1000 : leg.haltMs;
    const share = neededMs > ms ? ms / neededMs : 1;
    if (leg.to) {
      place = {
        lat: place.lat + (leg.to.lat - place.lat) * share,
        lng: place.lng + (leg.to.lng - place.lng) * share,
      };
    } else leg.haltMs -= ms;
    if (share === 1) legs.shift();
    return ms - neededMs;
  };

  return {
    place: () => place,
    isDriving: () => legs.length > 0,
    isBraking: () => braking,
    motion: () =>
      legs[0]?.to && !braking
        ? { speedMps: legs[0].speedMps, headingDeg: bearingDeg(place, legs[0].to) }
        : { speedMps: 0, headingDeg: null },
    drive(more) {
      legs.push(...more.map((leg) => ({ ...leg, speedMps: leg.speedMps ?? TOWN_SPEED_MPS })));
    },
    /** While on, the bus stands and keeps its remaining legs. */
    brake(on) {
      braking = on;
    },
    park() {
      legs = [];
    },
    moveTo({ lat, lng }) {
      legs = [];
      place = { lat, lng };
    },
    roll(ms) {
      let left = braking ? 0 : ms;
      while (left > 0 && legs.length) left = follow(left);
    },
  };
};
