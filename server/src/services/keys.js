import { createHmac, randomBytes } from 'node:crypto';
import { mailboxOf } from '#rules/contacts.js';

async function loadKey(db, name) {
  const value = randomBytes(32).toString('base64');
  await db('settings').insert({ name, value }).onConflict('name').ignore();
  return Buffer.from((await db('settings').where({ name }).first()).value, 'base64');
}

/** The server's keys are made at first start and kept in the database. There is no default. */
export async function loadKeys({ db }) {
  const hashing = await loadKey(db, 'hashingKey');
  const hash = (text) => createHmac('sha256', hashing).update(text).digest('base64url');
  return {
    signing: await loadKey(db, 'signingKey'),
    hash,
    ofPerson: (contact) => hash(`person ${mailboxOf(contact)}`),
  };
}
