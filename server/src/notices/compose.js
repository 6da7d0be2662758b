import { isServed } from '@majung/rules/boarding';
import { clockTimeIn } from '@majung/rules/day';

import { formatDistance, formatMoment } from './format.js';
import { WORDING } from './wording.js';
import { withoutEmoji } from '../channels/emoji.js';

const plain = (name) => withoutEmoji(name.replace(/\s/g, ' '));

const sentencesOf = ({ kind, status, markedBy }) => {
  if (kind === 'approaching') return ['approaching'];
  if (status === 'expected') return ['unknown'];
  if (!markedBy) return ['automatic'];
  return [isServed(status) ? 'served' : 'missing', 'confirmed'];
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
    name: words.child(plain(notice.studentName)),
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
