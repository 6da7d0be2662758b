const present = ({ plan, stopId, studentIds, ...alert }) => ({
  ...alert,
  routeName: plan.routeName,
  routeNumber: plan.routeNumber,
  stopName: plan.stops.find(({ id }) => id === stopId)?.name,
  students: plan.students
    .filter(({ id }) => studentIds.includes(id))
    .map(({ id, name }) => ({ id, name })),
});

/** The alerts with these ids, in that order, named as their trips' plans name them. */
export const readAlerts = async (pool, { ids }) => {
  const { rows } = await pool.query(
    `select a.id, a.academy_id as "academyId", t.id as "tripId", a.kind, t.plan,
            a.stop_id as "stopId", a.student_ids as "studentIds",
            driver.display_name as "driverName", driver.phone as "driverPhone",
            a.created_at as "createdAt", a.resolved_at as "resolvedAt"
     from unnest($1::uuid[]) with ordinality wanted (id, place)
     join alerts a on a.id = wanted.id
     join trips t on t.key = a.trip_key
     join users driver on driver.id = t.driver_id
     order by wanted.place`,
    [ids]
  );
  return rows.map(present);
};
