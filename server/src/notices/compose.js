import { clockTimeIn, dayIn } from '@majung/rules/day';

import { WORDING } from './wording.js';
import { withoutEmoji } from '../channels/emoji.js';

const plain = (name) => withoutEmoji(name.replace(/\s/g, ' '));

/** A distance as exact as GPS allows: "480m" or "1.2km", with a space in English. */
export const formatDistance = (metres, language) => {
  const tens = Math.max(1, Math.round(metres / 10));
  const parts = tens < 100 ? [tens * 10, 'm'] : [Math.round(tens / 10) / 10, 'km'];
  return parts.join(language === 'ko' ? '' : ' ');
};

const dayFormats = {};

/** A day, 'YYYY-MM-DD', as "3월 2일" or "Mar 2". */
export const formatDay = (day, language) => {
  dayFormats[language] ??= new Intl.DateTimeFormat(language, {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  return dayFormats[language].format(new Date(day));
};

/** The academy's clock time at `at`, with its date where that is not the day of `now`. */
export const formatMoment = (at, now, { timezone, language }) => {
  const [day, time] = [dayIn(timezone, +at), clockTimeIn(timezone, +at)];
  return day === dayIn(timezone, +now) ? time : `${formatDay(day, language)} ${time}`;
};

const sentencesOf = ({ kind, status, markedBy }) => {
  if (kind === 'approaching') return ['approaching'];
  if (status === 'expected') return ['unknown'];
  if (!markedBy) return ['automatic'];
  return [status === 'boarded' || status === 'alighted' ? 'served' : 'missing', 'confirmed'];
};

/**
 * Words a notice as it reads at `now`: the `text` and mail `subject` to send, and its `title` and
 * bare `statement` for the guardian's page.
 */
export const composeNotice = (notice, now) => {
  const words = WORDING[notice.language];
  const isLate = now > notice.freshUntil;
  const facts = {
    title: words.titles[notice.kind],
    name: plain(notice.studentName) || words.nameless,
    stop: plain(notice.stopName),
    time: isLate ? formatMoment(notice.at, now, notice) : clockTimeIn(notice.timezone, +notice.at),
    distance: formatDistance(notice.distanceM, notice.language),
    run: words.run[notice.direction],
    dropoff: notice.direction === 'dropoff',
    staff: words.staff[notice.markedBy],
  };
  const sentences = sentencesOf(notice).map((sentence) => words[sentence](facts));
  if (notice.kind === 'correction') sentences.unshift(words.correction);
  const statement = sentences.join(' ');
  const sender = `[${plain(notice.academyName)}]`;
  return {
    title: facts.title,
    statement,
    subject: `${sender} ${words.subject(facts)}`,
    text: [sender, isLate && words.late, statement].filter(Boolean).join(' '),
  };
};
