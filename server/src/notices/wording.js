// In Korean a name is always followed by 학생, and a stop by 에서 or 까지, so the particles are right
// whatever sound or script the name ends in. A mark's time is when it was made, and is worded so.

const ko = {
  child: (name) => (name ? `${name} 학생` : '자녀분'),
  run: { pickup: '등원', dropoff: '하원' },
  staff: { driver: '기사님', director: '원장님' },
  titles: {
    approaching: '차량 접근',
    boarded: '승차',
    alighted: '하차',
    not_boarded: '미승차',
    correction: '정정',
  },
  subject: ({ name, title }) => `${name} ${title} 안내`,
  approaching: ({ name, run, stop, distance, time }) =>
    `${name}의 ${run} 차량이 ${stop}까지 약 ${distance} 남았어요. (${time} 기준)`,
  automatic: ({ name, stop, time, dropoff }) =>
    `${name}이 ${time}에 ${stop}에서 ${dropoff ? '하차' : '승차'}했어요. ` +
    '차량 위치로 판단한 자동 알림이에요.',
  served: ({ name, stop, dropoff }) => `${name}이 ${stop}에서 ${dropoff ? '하차' : '승차'}했어요.`,
  missing: ({ name, stop, dropoff }) =>
    dropoff
      ? `${name}이 ${stop}까지 가는 하원 차량에 타지 않았어요.`
      : `${name}이 ${stop}에서 차량에 타지 않았어요.`,
  confirmed: ({ staff, time }) => `${time}에 ${staff}이 확인했어요.`,
  unknown: ({ name, stop, time, dropoff }) =>
    `${time} 기준 ${name}의 ${stop} ${dropoff ? '하차' : '승차'} 여부는 아직 확인되지 않았어요.`,
  correction: '앞서 보내 드린 알림을 정정해요.',
  late: '알림이 늦어졌어요.',
};

const en = {
  child: (name) => name || 'Your child',
  run: { pickup: 'pickup', dropoff: 'drop-off' },
  staff: { driver: 'driver', director: 'director' },
  titles: {
    approaching: 'Bus approaching',
    boarded: 'Boarded',
    alighted: 'Got off',
    not_boarded: 'Did not board',
    correction: 'Correction',
  },
  subject: ({ name, title }) => `${title}: ${name}`,
  approaching: ({ name, run, stop, distance, time }) =>
    `${name}'s ${run} bus is about ${distance} from ${stop} (as of ${time}).`,
  automatic: ({ name, stop, time, dropoff }) =>
    `${name} ${dropoff ? 'got off' : 'boarded'} at ${stop} at ${time}. ` +
    "This is an automatic notice, based on the bus's position.",
  served: ({ name, stop, dropoff }) => `${name} ${dropoff ? 'got off' : 'boarded'} at ${stop}.`,
  missing: ({ name, stop, dropoff }) =>
    `${name} did not board the ${dropoff ? 'drop-off bus to' : 'bus at'} ${stop}.`,
  confirmed: ({ staff, time }) => `The ${staff} confirmed this at ${time}.`,
  unknown: ({ name, stop, time, dropoff }) =>
    `As of ${time}, we do not know whether ${name} ${dropoff ? 'got off' : 'boarded'} at ${stop}.`,
  correction: 'Correction to our earlier notice:',
  late: 'This notice is late.',
};

/** The sentences of the notices, by language. */
export const WORDING = { ko, en };
