import { startBus } from './bus.js';
import { until } from './site.js';
import { guardianLink } from '../../src/parents/link.js';

/** Waits until every notice that is due has been settled. */
export const delivered = ({ pool, clock }) =>
  until('no notice is due', async () => {
    const { rowCount } = await pool.query(
      `select from notices where (state = 'pending' and due_at <= $1) or claimed_until is not null`,
      [new Date(clock.now())]
    );
    return rowCount === 0;
  });

/** Lets a test read what a bus's guardians are told. The server's clock keeps step with the bus. */
export const watchBus = (site, bus, aheadMs = 0) => {
  const pass = (ms) => site.clock.advance(bus.wait(ms).time - aheadMs - site.clock.now());
  const upload = () => {
    pass(0);
    return bus.send();
  };
  const notices = async (i = 0) =>
    (await bus.director.get(`${bus.path}/notifications`)).filter(
      ({ studentId }) => studentId === bus.students[i].id
    );
  return Object.assign(bus, {
    ...{ pass, upload, notices },
    /** Halts at the first stop and leaves it, in one upload, so that its approach expires. */
    serveFirstStop: () => bus.drive(1000).halt().drive(1100).upload(),
    states: async (i) => (await notices(i)).map(({ kind, state }) => `${kind} ${state}`),
    /** What the i-th student's guardian has been sent, without the links. */
    async texts(i = 0) {
      await delivered(site);
      return site.texts
        .filter(({ to }) => to === bus.students[i].phone)
        .map(({ text }) => text.split('\n')[0]);
    },
    async link(i = 0) {
      const { rows } = await site.pool.query('select link_token from guardians where id = $1', [
        bus.students[i].guardianId,
      ]);
      return guardianLink(site.services.config, rows[0].link_token);
    },
    changeStudent: (i, changes) => bus.director.patch(`/students/${bus.students[i].id}`, changes),
  });
};

/** Such a bus under way on a new route, by default with one student. */
export const startWatchedBus = async (site, options) =>
  watchBus(site, await startBus(site, { riders: [1, 0, 0], ...options }), options?.clockAheadMs);
