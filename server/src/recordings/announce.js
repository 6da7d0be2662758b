/** After a commit, has the phones of the directors and of this driver fetch the recordings anew. */
export const announceRecordings = (relay, academyId, driverId) =>
  relay.publish('changed', { academyId, userId: driverId, what: 'recordings' });
