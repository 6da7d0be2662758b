/** The signed-in sockets of this process, by academy. */
export const createAudience = () => {
  const academies = new Map();
  const among = (academyId, test) =>
    [...(academies.get(academyId) ?? [])].filter(({ user }) => test(user));
  return {
    add(connection) {
      const { academyId } = connection.user;
      academies.set(academyId, (academies.get(academyId) ?? new Set()).add(connection));
    },
    remove(connection) {
      const members = academies.get(connection.user?.academyId);
      if (members?.delete(connection) && !members.size) academies.delete(connection.user.academyId);
    },
    has: (academyId) => academies.has(academyId),
    everyone: () => [...academies.values()].flatMap((members) => [...members]),
    /** The academy's directors, and one more of its users if `userId` is given. */
    directors: (academyId, userId) =>
      among(academyId, ({ id, role }) => role === 'director' || id === userId),
    user: (academyId, userId) => among(academyId, ({ id }) => id === userId),
  };
};
