import { memoize } from '#rules/memoize.js';
import { engineOf } from './database.js';

const PLACEHOLDER = /'@@(\w+)'/g;
// Ids, instants and JSON lists are this long. A word that code might test for is not.
const OPAQUE_LENGTH = 20;
let statementCount = 0;

/**
 * A value that is unknown when planning. Shown the value, PostgreSQL finds a plan for it a little
 * cheaper than the one it keeps, and so plans afresh on every call.
 */
const unknown = (type) => (db, value) => db.raw(engineOf(db).unknown(type), [value]);
export const anyInstant = unknown('timestamptz');
export const anyDate = unknown('date');
export const anyId = unknown('uuid');

function compile(db, build) {
  const names = [];
  const asked = new Set();
  const placeholders = new Proxy({}, { get: (_, name) => asked.add(name) && `@@${name}` });
  const text = build(db, placeholders).toQuery();
  const sql = text.replace(PLACEHOLDER, (_, name) => {
    names.push(name);
    return '?';
  });
  return { name: `statement_${statementCount++}`, sql, names, asked: [...asked] };
}

/** What a branch could tell apart in these values: words, flags, nulls, signs, which ids are equal. */
function kindOf(values) {
  const kinds = values.map((value) => {
    if (typeof value === 'number') return Math.sign(value);
    return value?.length >= OPAQUE_LENGTH ? [values.indexOf(value)] : value;
  });
  return JSON.stringify(kinds);
}

const textOf = (query) => query.toQuery().replaceAll(' is null', ' = NULL');

/**
 * A select for a hot path: Knex builds its SQL once, and the engine plans it once.
 *
 *     const findTeam = prepared((db, { id }) => db('teams').where({ id }));
 *     const [team] = await findTeam(db, { id });
 *
 * `build` is given placeholders, which it may only hand to Knex. A null equals nothing, as in SQL.
 * Each new kind of values is also built the plain way, and the call throws if the two differ.
 */
export function prepared(build) {
  const statements = {};
  const checkOf = memoize(() => ({ passed: false }));
  return async (db, params = {}) => {
    if (db.isTransaction && db.isCompleted()) throw new Error('This transaction has ended');
    const engine = engineOf(db);
    const statement = (statements[engine.name] ??= compile(db, build));
    const bindings = statement.names.map((name) => params[name] ?? null);
    const check = checkOf(kindOf(statement.asked.map((name) => params[name])));
    check.passed ||= textOf(build(db, params)) === textOf(db.raw(statement.sql, bindings));
    if (!check.passed) throw new Error(`A prepared query depends on its values: ${statement.sql}`);
    return engine.runPrepared(db, statement, bindings);
  };
}
