// A long Korean text message holds 2,000 bytes, which is 1,000 Korean characters.
const ANSWER_LENGTH = 750;
const LINE_LENGTH = 140;
const MOST_LINES = 6;

const WORDS = {
  ko: {
    answer: (student) => `${student} 보호자님, 원장님의 답장이에요.`,
    link: '전체 대화와 답장',
    messages: '확인하지 않은 메시지가 있어요.',
    alerts: '확인이 필요한 운행 알림이 있어요.',
    driver: (name) => `${name} 기사님`,
    parent: (name) => `${name} 보호자`,
    not_boarded: '미승차',
    stop_skipped: '정류장을 지나쳤어요',
    may_be_aboard: '아직 차에 있을 수 있어요',
    more: (count) => `외 ${count}건`,
    open: '마중 앱에서 확인해 주세요.',
  },
  en: {
    answer: (student) => `The director has answered you about ${student}.`,
    link: 'Read and reply',
    messages: 'You have messages waiting.',
    alerts: 'A trip needs your attention.',
    driver: (name) => `Driver ${name}`,
    parent: (name) => `Parent of ${name}`,
    not_boarded: 'Not boarded',
    stop_skipped: 'Stop skipped',
    may_be_aboard: 'May still be aboard',
    more: (count) => `and ${count} more`,
    open: 'Open Majung to see more.',
  },
};

const shorten = (text, length) => {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length).join('')}...` : text;
};

const compose = (academyName, heading, lines) => {
  const subject = `[${academyName}] ${heading}`;
  return { subject, text: [subject, ...lines].join('\n') };
};

const listed = (words, lines) => [
  // On one line each, so that nobody's text can pass for a line about someone else.
  ...lines.slice(0, MOST_LINES).map((line) => shorten(line.replace(/\s+/g, ' '), LINE_LENGTH)),
  ...(lines.length > MOST_LINES ? [words.more(lines.length - MOST_LINES)] : []),
  words.open,
];

/** The director's answer as the guardian gets it. Their page has a long one whole. */
export const wordAnswer = ({ language, academyName, studentName, text, link }) => {
  const words = WORDS[language];
  return compose(academyName, words.answer(studentName), [
    shorten(text, ANSWER_LENGTH),
    `${words.link}: ${link}`,
  ]);
};

/** One text for the messages that a director's phone has not shown. */
export const wordMessages = ({ language, academyName }, messages) => {
  const words = WORDS[language];
  const lines = messages.map(({ kind, title, text }) => `${words[kind](title)}: ${text}`);
  return compose(academyName, words.messages, listed(words, lines));
};

/** One text for the alerts that a director's phone has not shown. */
export const wordAlerts = ({ language, academyName }, alerts) => {
  const words = WORDS[language];
  const lines = alerts.map(({ kind, students, routeName, stopName }) => {
    const names = students.map(({ name }) => name).join(', ');
    return `${words[kind]}: ${names} (${routeName}, ${stopName})`;
  });
  return compose(academyName, words.alerts, listed(words, lines));
};
