/** What the app knows of its signed-in user. */
export const readProfile = async ({ pool }, { user }) => {
  const { rows } = await pool.query(
    `select u.id as "userId", u.role, u.phone, u.display_name as "displayName", u.language,
       u.disclosure_agreed_at as "disclosureAgreedAt",
       a.id as "academyId", a.name as "academyName", a.timezone
     from users u join academies a on a.id = u.academy_id where u.id = $1`,
    [user.id]
  );
  return rows[0];
};

/** Stores the language of a user's texts, and when they first agreed to the disclosure. */
export const changeProfile = async (services, { user, body }) => {
  await services.pool.query(
    `update users set language = coalesce($2, language),
       disclosure_agreed_at = coalesce(disclosure_agreed_at, to_timestamp($3::float8 / 1000))
     where id = $1`,
    [user.id, body.language, body.disclosureAgreedAt]
  );
  return readProfile(services, { user });
};
