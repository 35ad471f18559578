import pg from 'pg';

/** Runs `work` with a direct connection to a local instance's database, as its owner. */
export async function withConnection({ dbUrl }, work) {
  const connection = new pg.Client({ connectionString: dbUrl, ssl: false });
  await connection.connect();
  try {
    return await work(connection);
  } finally {
    await connection.end();
  }
}

export const runSql = (instance, text, values) =>
  withConnection(instance, async (connection) => (await connection.query(text, values)).rows);
