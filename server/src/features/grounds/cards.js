import { toGround } from './ground.js';
import { groundShape } from './shapes.js';

// A list holds up to 500 grounds, and building each from its columns would take half of the
// request. So each row keeps its `card`: the ground as JSON, as anyone may see it.

const FIELDS = Object.keys(groundShape.properties);

const cardOf = (row) => JSON.stringify({ ...toGround(row), active: Boolean(row.active) }, FIELDS);

/**
 * Makes the cards of the grounds `where` agree with their columns. Whatever writes a ground calls
 * it in the same transaction. Start-up calls it for all, so a new shape needs no migration.
 */
export async function refreshCards(db, where = {}) {
  for (const row of await db('grounds').where(where)) {
    const card = cardOf(row);
    if (card === row.card) continue;
    // If the card has changed since it was read, it comes from a later edit.
    await db('grounds').where({ id: row.id, card: row.card }).update({ card });
  }
}

const withSlot = (card, { startAt, endAt }) =>
  `${card.slice(0, -1)},"freeSlot":{"startAt":"${startAt}","endAt":"${endAt}"}}`;

/** The JSON of a `listOf(groundShape)`, from rows of `{ card, freeSlot? }`. */
export function listOfCards(rows) {
  // Unlike `join`, appending copies nothing until the reply is sent.
  let items = '';
  for (const { card, freeSlot } of rows) {
    items += (items && ',') + (freeSlot ? withSlot(card, freeSlot) : card);
  }
  return `{"items":[${items}],"nextCursor":null}`;
}
