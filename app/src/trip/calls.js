// How each thing in the queue is put to the server, and what counts as its answer.

const iso = (ms) => new Date(ms).toISOString();

const namesTrip = (answer, trip) => answer.id === trip.id;
const isTrip = (answer, trip) => namesTrip(answer, trip) && answer.plan && answer.progress;

/** By `what`: its `request(trip, body, sentAt)`, and whether an answer `confirms` it. */
export const CALLS = {
  start: {
    request: ({ id, kind, routeId, plan, startedAt }, _body, sentAt) => ({
      url: '/trips',
      data: { id, kind, routeId, name: plan.routeName, startedAt: iso(startedAt), sentAt },
    }),
    confirms: isTrip,
  },
  mark: {
    request: ({ id }, mark, sentAt) => ({
      url: `/trips/${id}/marks`,
      data: { ...mark, at: iso(mark.at), sentAt },
    }),
    confirms: (answer, _trip, mark) => answer.studentId === mark.studentId,
  },
  permission: {
    request: ({ id }, data) => ({ url: `/trips/${id}/permission`, data }),
    confirms: namesTrip,
  },
  points: {
    request: ({ id }, points, sentAt) => ({
      url: `/trips/${id}/points`,
      data: points.map(({ at, late, ...point }) => ({
        ...point,
        ...(late && { late }),
        recordedAt: iso(at),
        sentAt,
      })),
    }),
    confirms({ highestSeq, rejected }, _trip, points) {
      const refused = new Set(rejected?.map(({ seq }) => seq));
      return points.every(({ seq }) => seq <= highestSeq || refused.has(seq));
    },
  },
  end: {
    request: ({ id }, end, sentAt) => ({
      url: `/trips/${id}/end`,
      data: { ...end, endedAt: iso(end.endedAt), sentAt },
    }),
    confirms: isTrip,
  },
  save: {
    request: ({ id, routeId }, recording) => ({
      url: '/recordings',
      data: { ...recording, tripId: id, routeId },
    }),
    confirms: (answer) => answer.id && answer.state,
  },
  discard: { request: ({ id }) => ({ url: `/trips/${id}/discard` }), confirms: namesTrip },
  fetch: { request: ({ id }) => ({ method: 'get', url: `/trips/${id}` }), confirms: isTrip },
};

/** The axios request for a call, made at `now` on the trip's time and only as the trip's driver. */
export const requestOf = (trip, { what, body }, now) => ({
  method: 'post',
  userId: trip.driverId,
  ...CALLS[what].request(trip, body, iso(now)),
});
