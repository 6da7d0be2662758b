import { canUndo, isMissing, isServed } from '@majung/rules/boarding';
import { clockTimeIn, dayIn } from '@majung/rules/day';

import { describeBuses } from './buses.js';
import { STRINGS } from './strings.js';
import { composeNotice } from '../notices/compose.js';
import { formatDay, formatMoment } from '../notices/format.js';
import { phoneTime } from '../trips/clocks.js';

// However long the messages are, the page stays light.
const MESSAGE_CHARACTERS_SHOWN = 5000;

const LOOKS = {
  expected: { icon: 'clock', tone: 'info' },
  approaching: { icon: 'bus', tone: 'info' },
  boarded: { icon: 'check', tone: 'good' },
  alighted: { icon: 'check', tone: 'good' },
  absent: { icon: 'minus', tone: 'neutral' },
  not_boarded: { icon: 'alert', tone: 'danger' },
  correction: { icon: 'undo', tone: 'warn' },
  corrected: { icon: 'minus', tone: 'neutral' },
  unconfirmed: { icon: 'question', tone: 'warn' },
};

/** The page says no more than a notice would: nothing without evidence, or while it can be undone. */
const statusToShow = (ride, now) => {
  if (ride.status === 'expected') {
    const stop = ride.track.stops.find(({ id }) => id === ride.stopId);
    return ride.isRunning && stop.status !== 'skipped' ? 'expected' : 'unconfirmed';
  }
  const isOpen = !ride.toldAt && (ride.isHeld || canUndo(ride, phoneTime(ride, now)));
  return isMissing(ride.status) && isOpen ? 'unconfirmed' : ride.status;
};

const describeRide = (ride, reader) => {
  const { t, children, now } = reader;
  const { direction, stops } = ride.plan;
  const status = statusToShow(ride, now);
  return {
    ...LOOKS[status],
    name: children.find(({ id }) => id === ride.studentId).name,
    label: t.status[status === 'expected' ? direction : status],
    place: `${t.run[direction]} · ${stops.find(({ id }) => id === ride.stopId).name}`,
    basis:
      isServed(status) &&
      t.basis[ride.markedBy ?? 'auto'](formatMoment(ride.toldAt ?? ride.at, now, reader)),
  };
};

const corrects = (later, notice) =>
  later.kind === 'correction' &&
  notice.kind !== 'approaching' &&
  later.tripKey === notice.tripKey &&
  later.studentId === notice.studentId;

const describeNotice = (notice, newestFirst, { t, timezone }) => {
  const { title, statement } = composeNotice(notice, notice.freshUntil);
  const later = newestFirst.slice(0, newestFirst.indexOf(notice));
  const isCorrected = later.some((each) => corrects(each, notice));
  return {
    ...LOOKS[isCorrected ? 'corrected' : notice.kind],
    title: isCorrected ? t.notices.corrected(title) : title,
    statement,
    isCorrected,
    time: clockTimeIn(timezone, +notice.at),
  };
};

const groupByDay = (notices, reader) => {
  const { t, timezone, language, now } = reader;
  const dayOf = ({ at }) => dayIn(timezone, +at);
  return [...new Set(notices.map(dayOf))].map((day) => ({
    label: day === dayIn(timezone, now) ? t.today : formatDay(day, language),
    notices: notices
      .filter((notice) => dayOf(notice) === day)
      .map((notice) => describeNotice(notice, notices, reader)),
  }));
};

const describeMessages = (messages, reader) => {
  const { t, children, now } = reader;
  let room = MESSAGE_CHARACTERS_SHOWN;
  const lastLeftOut = messages.findLastIndex(({ text }) => (room -= text.length) < 0);
  return messages.slice(lastLeftOut + 1).map(({ studentId, fromGuardian, text, sentAt }) => ({
    fromGuardian,
    text,
    caption: [
      fromGuardian ? t.reply.you : t.reply.director,
      children.length > 1 && children.find(({ id }) => id === studentId)?.name,
      formatMoment(sentAt, now, reader),
    ]
      .filter(Boolean)
      .join(' · '),
  }));
};

/** What the page shows a guardian, worded in their language and their academy's time. */
export const describeFamily = (guardian, { rides, notices, messages }, now) => {
  const reader = { ...guardian, t: STRINGS[guardian.language], now };
  const describeRides = (some) => some.map((ride) => describeRide(ride, reader));
  const buses = describeBuses(rides, reader);
  const followed = buses.flatMap((bus) => bus.rides);
  return {
    ...reader,
    buses: buses.map((bus) => ({ ...bus, rides: describeRides(bus.rides) })),
    otherRides: describeRides(rides.filter((ride) => !followed.includes(ride)).reverse()),
    days: groupByDay(notices, reader),
    messages: describeMessages(messages, reader),
  };
};
