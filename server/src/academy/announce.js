/** After a commit, has the phones of the directors and of these drivers fetch their routes anew. */
export const announceRoutes = (relay, academyId, driverIds) => {
  for (const userId of new Set(driverIds)) {
    relay.publish('changed', { academyId, userId, what: 'routes' });
  }
};
