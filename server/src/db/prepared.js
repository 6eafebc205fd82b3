import { engineOf } from './database.js';

const PARAM = /'@@(\w+)'/g;
const placeholders = new Proxy({}, { get: (_, name) => `@@${name}` });
let statementCount = 0;

function compile(db, build) {
  const names = [];
  const sql = build(db, placeholders)
    .toQuery()
    .replace(PARAM, (_, name) => {
      names.push(name);
      return '?';
    });
  return { sql, names, options: { name: `statement_${statementCount++}` } };
}

/**
 * An instant that is unknown when planning. Shown the value, PostgreSQL finds a plan for it a little
 * cheaper than the one it keeps, and so plans afresh on every call.
 */
export const anyInstant = (db, instant) =>
  db.raw(`(select cast(? as ${engineOf(db).instantType}))`, [instant]);

/**
 * A select for a hot path: Knex builds its SQL once, and the engine plans it once.
 *
 *     const findTeam = prepared((db, { id }) => db('teams').where({ id }));
 *     const [team] = await findTeam(db, { id });
 *
 * `build` sees placeholders and not values, so its shape cannot depend on them. Values are bound.
 */
export function prepared(build) {
  const statements = {};
  return async (db, params) => {
    const { client } = db;
    const { sql, names, options } = (statements[client.dialect] ??= compile(db, build));
    const bindings = names.map((name) => params[name]);
    const connection = await client.acquireConnection();
    try {
      const query = { method: 'select', sql, bindings, options };
      return client.processResponse(await client.query(connection, query));
    } finally {
      await client.releaseConnection(connection);
    }
  };
}
