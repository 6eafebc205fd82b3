// A command has no sockets, so what it raises waits in the database for a server to pass on.

/** Runs an operator's action as one transaction, which also stores the events that it raised. */
export const transactAsOperator = ({ transact }, action) =>
  transact(null, async (work) => {
    const result = await action(work);
    if (work.emitted.length > 0) {
      await work.db('relayed_events').insert({ events: JSON.stringify(work.emitted) });
    }
    return result;
  });

/** The job that raises them. Deleting a row is the claim, so only one server does. */
export async function raiseRelayedEvents({ db, events, rest }) {
  for (const row of await db('relayed_events').orderBy('seq')) {
    if ((await db('relayed_events').where({ seq: row.seq }).delete()) === 0) continue;
    for (const [name, payload] of JSON.parse(row.events)) events.emit(name, payload);
    await rest();
  }
}
