// To a parent, "absent" and "not boarded" say the same: the child is not on the bus.
const meaning = (status) => (status === 'absent' ? 'not_boarded' : status);

const wasTold = ({ state }) => state === 'sent' || state === 'page_only';
const mayBeTold = (notice) => wasTold(notice) || notice.attempts > notice.refusals;

const kindNeeded = (believed, status) => {
  if (believed === meaning(status)) return null;
  if (believed !== 'expected') return 'correction';
  return status === 'absent' ? null : status;
};

/**
 * Decides how one guardian comes to know `status`. `history` is their boarding notices and
 * corrections about the student on this trip, oldest first. Returns the notices to `cancel`, those
 * to `resume`, and the kind of notice to `add`, if any.
 */
export const reconcile = (history, status) => {
  const says = (notice) => meaning(notice.status) === meaning(status);
  const last = history.findLast(mayBeTold);
  const kind = kindNeeded(meaning(last?.status ?? 'expected'), status);

  const unsent = history
    .slice(history.indexOf(last) + 1)
    .filter(({ state }) => state !== 'cancelled');
  const kept = unsent.findLast((notice) => notice.kind === kind && says(notice));
  const cancel = unsent.filter((notice) => notice !== kept);
  const resume = [];

  // A notice in flight, or one that timed out, is corrected as if it had arrived, and is tried
  // again only while it is true. Its id is the same then, so it cannot arrive twice.
  if (last?.state === 'pending' && kind === 'correction') cancel.push(last);
  if (last?.state === 'cancelled' && says(last)) resume.push(last);

  return { cancel, resume, add: kept ? null : kind };
};
