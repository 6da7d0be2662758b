/** Runs `work(client)` in one transaction and returns its result. */
export const transaction = async (pool, work) => {
  const client = await pool.connect();
  let broken;
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch((cause) => (broken = cause));
    throw error;
  } finally {
    client.release(broken);
  }
};
