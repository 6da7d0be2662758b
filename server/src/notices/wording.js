// In Korean a name is always followed by 학생, and a stop by 에서 or 까지, so the particles are right
// whatever sound or script the name ends in. A mark's time is when it was made, and is worded so.

const ko = {
  nameless: '자녀',
  run: { pickup: '등원', dropoff: '하원' },
  staff: { driver: '기사님', director: '원장님' },
  titles: {
    approaching: '차량 접근',
    boarded: '승차',
    alighted: '하차',
    not_boarded: '미승차',
    correction: '정정',
  },
  subject: ({ name, title }) => `${name} 학생 ${title} 안내`,
  approaching: ({ name, run, stop, distance, time }) =>
    `${name} 학생의 ${run} 차량이 가고 있어요. ${time} 기준 ${stop}까지 약 ${distance} 남았어요.`,
  automatic: ({ name, stop, time, dropoff }) =>
    `${name} 학생이 ${time}에 ${stop}에서 ${dropoff ? '하차' : '승차'}했어요. ` +
    '차량 위치에 따른 자동 알림이에요.',
  served: ({ name, stop, dropoff }) =>
    `${name} 학생이 ${stop}에서 ${dropoff ? '하차' : '승차'}했어요.`,
  missing: ({ name, stop, dropoff }) =>
    dropoff
      ? `${name} 학생이 ${stop}까지 가는 하원 차량에 타지 않았어요.`
      : `${name} 학생이 ${stop}에서 차량에 타지 않았어요.`,
  confirmed: ({ staff, time }) => `${time}에 ${staff}이 확인했어요.`,
  unknown: ({ name, stop, time, dropoff }) =>
    `${time} 기준 ${name} 학생의 ${stop} ${dropoff ? '하차' : '승차'} 여부는 아직 확인되지 않았어요.`,
  correction: '앞서 보내 드린 알림을 정정해요.',
  late: '전송이 지연되어 늦게 알려 드려요.',
};

const en = {
  nameless: 'Your child',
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
    `${name}'s ${run} bus is on its way, about ${distance} from ${stop} at ${time}.`,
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
  late: 'This notice was delayed and reaches you late.',
};

/** The sentences of the notices, by language. */
export const WORDING = { ko, en };
