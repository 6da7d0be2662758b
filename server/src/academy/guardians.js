// A guardian is known by their number, or by their mail address if they have no number. The form of
// a new sibling does not show the address on file, so leaving it blank there erases nothing.
const keepGuardian = async (client, { academyId, studentId }, { phone, email, language }) => {
  const { rows } = await client.query(
    `insert into guardians as g (academy_id, phone, email, language)
     values ($1, $2, $3, coalesce($4, 'ko'))
     on conflict ${phone ? '(academy_id, phone)' : '(academy_id, email) where phone is null'}
     do update set language = coalesce($4, g.language), email = case
       when $5 and exists (select from guardianships where student_id = $6 and guardian_id = g.id)
       then $3 else coalesce($3, g.email) end
     returning id`,
    [academyId, phone, email, language, email !== undefined, studentId]
  );
  return rows[0].id;
};

/**
 * Makes these, and only these, the student's guardians. Siblings share one row and one link, and
 * a guardian who is left with no child is erased. Call it under `lockAcademy`.
 */
export const setGuardians = async (client, { academyId, studentId }, guardians) => {
  const ids = [];
  for (const guardian of guardians) {
    ids.push(await keepGuardian(client, { academyId, studentId }, guardian));
  }
  await client.query(
    `with added as (
       insert into guardianships select $1, unnest($2::uuid[]) on conflict do nothing
     ), dropped as (
       delete from guardianships where student_id = $1 and guardian_id <> all ($2)
       returning guardian_id)
     delete from guardians g using dropped where g.id = dropped.guardian_id and not exists (
       select from guardianships where guardian_id = g.id and student_id <> $1)`,
    [studentId, ids]
  );
};
