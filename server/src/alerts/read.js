const present = ({ plan, stopId, statuses, ...alert }) => ({
  ...alert,
  routeName: plan.routeName,
  routeNumber: plan.routeNumber,
  stopName: plan.stops.find(({ id }) => id === stopId)?.name,
  students: plan.students
    .filter(({ id }) => statuses?.[id])
    .map(({ id, name }) => ({ id, name, status: statuses[id] })),
});

/** The alerts with these ids, in that order, with each student's name and present status. */
export const readAlerts = async (pool, { ids }) => {
  const { rows } = await pool.query(
    `select a.id, a.academy_id as "academyId", t.id as "tripId", a.kind,
       t.plan - 'pathPolyline' as plan, a.stop_id as "stopId",
       driver.display_name as "driverName", driver.phone as "driverPhone",
       a.created_at as "createdAt", a.resolved_at as "resolvedAt", (
         select json_object_agg(b.student_id, b.status) from boardings b
         where b.trip_key = t.key and b.student_id = any(a.student_ids)
       ) as statuses
     from unnest($1::uuid[]) with ordinality wanted (id, place)
     join alerts a on a.id = wanted.id
     join trips t on t.key = a.trip_key
     join users driver on driver.id = t.driver_id
     order by wanted.place`,
    [ids]
  );
  return rows.map(present);
};
