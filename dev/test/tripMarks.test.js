import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, serve, shareSite } from './support/onTheRoad.js';

const signIn = shareSite();

const onDropOff = async () => {
  const world = await signIn({ direction: 'dropoff', riders: [1, 1] });
  const { handset, read, students } = world;
  return {
    ...world,
    mark: (index, status) => handset.act(({ trips }) => trips.mark(students[index].id, status)),
    async leave() {
      await handset.end();
      await handset.act(({ trips }) => trips.dismiss());
    },
    async statuses() {
      await handset.act(({ trips }) => trips.flush());
      const { progress } = await read();
      return students.map(({ id }) => progress.boardings[id].status);
    },
  };
};

test('children marked off a trip that was ended by mistake do not get off the next one', async () => {
  const { handset, phone, route, students, start, mark, leave, statuses, read } = await onDropOff();
  await handset.act(({ trips }) => trips.markBeforeStart(route.id, students[0].id, 'absent'));
  await start();
  await mark(1, 'not_boarded');
  await leave();
  await phone.advance(MINUTE);

  await start();
  phone.drive(serve(...route.stops));
  await phone.driveToEnd();
  await leave();
  assert.deepEqual(await statuses(), ['absent', 'absent']);
  assert.deepEqual(await read('/notifications'), []);
});

test('a summary that stays open overnight marks nobody on the next day', async () => {
  const { handset, phone, start, mark } = await onDropOff();
  await start();
  await mark(0, 'absent');
  await handset.end();
  await phone.advance(24 * 60 * MINUTE);
  await handset.act(({ trips }) => trips.dismiss());
  assert.deepEqual(handset.view().previewMarks, {});
});

test('a mark that is made and undone offline causes no notice', async () => {
  const { phone, start, mark, statuses, read } = await onDropOff();
  phone.set({ airplane: true });
  await start();
  await mark(0, 'alighted');
  await mark(0, 'expected');
  await mark(1, 'alighted');
  await mark(1, 'absent');
  phone.set({ airplane: false });
  assert.deepEqual(await statuses(), ['expected', 'absent']);
  assert.deepEqual(await read('/notifications'), []);
});

test('an undo made offline still makes way for a later mark', async () => {
  const { phone, start, mark, statuses } = await onDropOff();
  await start();
  await mark(0, 'absent');
  await statuses();
  phone.set({ airplane: true });
  await mark(0, 'expected');
  await phone.advance(5 * MINUTE);
  await mark(0, 'alighted');
  phone.set({ airplane: false });
  assert.deepEqual(await statuses(), ['alighted', 'expected']);
});
