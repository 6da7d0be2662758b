import { dayIn } from '@majung/rules/day';

/** The day that it is at the academy, as "2027-03-02". */
export const academyToday = async ({ pool, clock }, academyId) => {
  const { rows } = await pool.query('select timezone from academies where id = $1', [academyId]);
  return dayIn(rows[0].timezone, clock.now());
};
