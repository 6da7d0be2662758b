const ko = {
  brand: '마중',
  title: '차량 안내',
  today: '오늘',
  refresh: '새로고침',
  offline: '연결이 끊겨 이전 내용이 보여요. 다시 연결할게요.',
  private: '보호자님만을 위한 링크예요. 다른 사람에게 전달하지 마세요.',
  run: { pickup: '등원', dropoff: '하원' },
  age: {
    line: (age, time) => `${age} 위치 · ${time}`,
    at: (time) => `${time} 위치`,
    now: '방금 전',
    seconds: (count) => `${count}초 전`,
    minutes: (count) => `${count}분 전`,
    none: '위치를 기다리는 중',
  },
  bus: {
    map: '노선 위의 차량과 자녀의 정류장',
    started: '운행을 시작했어요',
    running: '운행 중이에요',
    arrived: '정류장 근처예요',
    stale: '위치 신호가 끊겼어요',
    staleDetail: '지도에는 마지막으로 받은 위치가 보여요.',
    away: (distance) => `약 ${distance} 남았어요`,
    towards: (stop, before) =>
      before
        ? `${stop}까지 직선거리예요. 그 전에 정류장 ${before}곳을 들러요.`
        : `다음 정류장인 ${stop}까지 직선거리예요.`,
    stopsLeft: (count) => `정류장이 ${count}곳 남았어요.`,
  },
  idle: {
    headline: '지금은 볼 수 있는 차량이 없어요',
    detail: '차량 위치는 운행이 시작된 뒤부터 자녀가 내릴 때까지 볼 수 있어요.',
  },
  rides: '오늘의 승하차',
  status: {
    pickup: '승차 예정',
    dropoff: '하차 예정',
    boarded: '승차',
    alighted: '하차',
    absent: '결석',
    not_boarded: '미승차',
    unconfirmed: '확인 전',
  },
  basis: {
    auto: (time) => `${time} 차량 위치로 자동 기록`,
    driver: (time) => `${time} 기사님 확인`,
    director: (time) => `${time} 원장님 확인`,
  },
  notices: {
    title: '알림',
    corrected: (title) => `${title} (정정됨)`,
    none: '아직 알림이 없어요. 차량이 가까워지면 알려 드릴게요.',
  },
  reply: {
    title: '원장님께 답장',
    about: '어느 자녀 이야기인가요?',
    label: '보낼 내용',
    example: '예: 오늘은 제가 데리러 갈게요.',
    hint: '답장은 알림과 같은 방법으로 오고, 여기에도 보여요. 급한 일은 학원에 전화해 주세요.',
    send: '보내기',
    sent: '원장님께 보냈어요.',
    you: '나',
    director: '원장님',
    badText: (most) => `내용을 1자부터 ${most}자까지 적어 주세요.`,
    noChild: '어느 자녀 이야기인지 골라 주세요.',
    tooMany: (minutes) => `짧은 시간에 너무 많이 보냈어요. ${minutes}분 뒤에 다시 보내 주세요.`,
  },
  gone: {
    headline: '사용할 수 없는 링크예요',
    detail: '가장 최근에 받은 알림의 링크를 열어 보세요. 그래도 안 되면 학원에 문의해 주세요.',
  },
};

const stops = (count) => `${count} ${count === 1 ? 'stop' : 'stops'}`;

const en = {
  brand: 'Majung',
  title: 'Shuttle',
  today: 'Today',
  refresh: 'Refresh',
  offline: 'No connection, so this may be out of date. Trying again.',
  private: 'This link is for you alone. Please do not pass it on.',
  run: { pickup: 'Pickup', dropoff: 'Drop-off' },
  age: {
    line: (age, time) => `Seen ${age} · ${time}`,
    at: (time) => `Seen at ${time}`,
    now: 'just now',
    seconds: (count) => `${count} s ago`,
    minutes: (count) => `${count} min ago`,
    none: 'Waiting for a position',
  },
  bus: {
    map: "The bus and your child's stop on the route",
    started: 'The trip has started',
    running: 'On its way',
    arrived: 'Near your stop',
    stale: 'No new position',
    staleDetail: 'The map shows where the bus last was.',
    away: (distance) => `About ${distance.replace(' ', '\u00A0')} away`,
    towards: (stop, before) =>
      `In a straight line to ${stop}, ${before ? `with ${stops(before)} before it` : 'the next stop'}.`,
    stopsLeft: (count) => `${stops(count)} to go.`,
  },
  idle: {
    headline: 'No bus to follow right now',
    detail: 'The bus appears here from the start of a trip until your child gets off.',
  },
  rides: "Today's rides",
  status: {
    pickup: 'Due to board',
    dropoff: 'Due to get off',
    boarded: 'Boarded',
    alighted: 'Got off',
    absent: 'Absent',
    not_boarded: 'Did not board',
    unconfirmed: 'Not confirmed',
  },
  basis: {
    auto: (time) => `${time}, automatic`,
    driver: (time) => `${time}, confirmed by the driver`,
    director: (time) => `${time}, confirmed by the director`,
  },
  notices: {
    title: 'Notices',
    corrected: (title) => `${title} (withdrawn)`,
    none: 'No notices yet. We will tell you when the bus comes near.',
  },
  reply: {
    title: 'Reply to the director',
    about: 'Which child is it about?',
    label: 'Your message',
    example: 'For example: I will pick my child up today.',
    hint: 'The answer comes the same way as your notices, and here. If it is urgent, call the academy.',
    send: 'Send',
    sent: 'Sent to the director.',
    you: 'You',
    director: 'Director',
    badText: (most) => `Write between 1 and ${most} characters.`,
    noChild: 'Choose which child it is about.',
    tooMany: (minutes) => `That is a lot of messages. Send this one again in ${minutes} min.`,
  },
  gone: {
    headline: 'This link no longer works',
    detail: 'Open the link in your latest notice, or ask your academy for a new one.',
  },
};

/** The words of the guardian's page, by language. */
export const STRINGS = { ko, en };
