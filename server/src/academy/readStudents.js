import { academyToday } from './today.js';
import { notFound } from '../http/errors.js';

const STUDENTS = `
  select s.id, s.id as cursor, s.name, s.absent_on is not distinct from $2 as absent,
    (select coalesce(json_agg(json_build_object(
         'routeId', r.id, 'routeNumber', r.number, 'routeName', r.name, 'direction', r.direction,
         'stopId', stop.id, 'stopName', stop.name) order by r.planned_start, r.number), '[]')
     from rides ride
       join routes r on r.id = ride.route_id join stops stop on stop.id = ride.stop_id
     where ride.student_id = s.id) as rides,
    (select coalesce(json_agg(json_build_object(
         'id', g.id, 'phone', g.phone, 'email', g.email, 'language', g.language)
         order by g.phone, g.email), '[]')
     from guardianships link join guardians g on g.id = link.guardian_id
     where link.student_id = s.id) as guardians
  from students s
  where s.academy_id = $1 and s.removed_at is null
    and ($3::uuid is null or s.id = $3)
    and ($4::text is null or strpos(lower(s.name collate "default"), lower($4)) > 0)
    and ($5::uuid is null or (s.name, s.id) >
      (select name, id from students where id = $5 and academy_id = $1))
  order by s.name, s.id limit $6`;

const readStudents = async (services, academyId, { id, search, before, limit }) => {
  const today = await academyToday(services, academyId);
  return (await services.pool.query(STUDENTS, [academyId, today, id, search, before, limit])).rows;
};

/** A page of the academy's students by name, with their stops and guardians. */
export const listStudents = (services, { user, query }) =>
  readStudents(services, user.academyId, query);

/** One student with their stops and guardians. */
export const showStudent = async (services, { user, params: { id } }) => {
  const [student] = await readStudents(services, user.academyId, { id });
  if (!student) throw notFound('student');
  return student;
};
