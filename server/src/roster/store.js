/** An academy's routes with their stops' names. */
export const readRoutes = async (client, academyId) => {
  const { rows } = await client.query(
    `select id, name, driver_id as "driverId", array(
       select json_build_object('id', id, 'name', name) from stops
       where route_id = r.id order by position
     ) as stops
     from routes r where academy_id = $1 order by number`,
    [academyId]
  );
  return rows;
};

/** An academy's students, with their guardians' numbers and their stop by route. */
export const readStudents = async (client, academyId) => {
  const { rows } = await client.query(
    `select id, name,
       -- Not a join: on the stale statistics that an import leaves, that scans all guardians each time.
       array_remove(array(
         select (select phone from guardians where id = guardian_id)
         from guardianships where student_id = s.id order by 1
       ), null) as phones,
       (select coalesce(json_object_agg(route_id, stop_id), '{}') from rides
        where student_id = s.id) as "stopIds"
     from students s where academy_id = $1 and removed_at is null`,
    [academyId]
  );
  return rows;
};

/** Writes new `students`, new `guardianships`, and `rides` that are new or moved. */
export const writeChanges = async (client, academyId, { students, guardianships, rides }) => {
  await client.query(
    `insert into students (id, academy_id, name)
     select id, $1, name from json_to_recordset($2) s (id uuid, name text)`,
    [academyId, JSON.stringify(students)]
  );
  await client.query(
    `insert into guardians (academy_id, phone) select $1, unnest($2::text[])
     on conflict (academy_id, phone) do nothing`,
    [academyId, guardianships.map(({ phone }) => phone)]
  );
  await client.query(
    `insert into guardianships (student_id, guardian_id)
     select "studentId", (select id from guardians where academy_id = $1 and phone = g.phone)
     from json_to_recordset($2) g ("studentId" uuid, phone text)`,
    [academyId, JSON.stringify(guardianships)]
  );
  await client.query(
    `insert into rides (student_id, route_id, stop_id)
     select * from json_to_recordset($1) r ("studentId" uuid, "routeId" uuid, "stopId" uuid)
     on conflict (student_id, route_id) do update set stop_id = excluded.stop_id`,
    [JSON.stringify(rides)]
  );
};
