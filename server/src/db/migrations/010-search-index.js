// The words of a match come from three tables, so a search needs them gathered in one.

const onPostgres = [
  `alter table match_terms add vector tsvector generated always as (terms::tsvector) stored`,
  // With a pending list, the write that fills it pays for all the others.
  `create index match_terms_index on match_terms using gin (vector) with (fastupdate = off)`,
];

const add = `insert into match_terms_index (rowid, terms) values (new.seq, new.terms);`;
const remove = `insert into match_terms_index (match_terms_index, rowid, terms)
  values ('delete', old.seq, old.terms);`;

const onSqlite = [
  // Starts of 2 to 8 bytes, twice that in hex, are indexed too, so a common one is never gathered.
  `create virtual table match_terms_index using fts5 (terms, content = match_terms,
    content_rowid = seq, tokenize = ascii, detail = none, columnsize = 0,
    prefix = '4 6 8 10 12 14 16')`,
  `create trigger match_terms_added after insert on match_terms begin ${add} end`,
  `create trigger match_terms_removed after delete on match_terms begin ${remove} end`,
  `create trigger match_terms_changed after update on match_terms begin ${remove} ${add} end`,
];

export async function up(db) {
  await db.schema.createTable('match_terms', (table) => {
    table.bigIncrements('seq');
    table.uuid('id').notNullable().unique().references('matches.id');
    table.datetime('startAt').notNullable();
    table.text('terms').notNullable();
    table.index(['startAt', 'id']);
  });
  for (const sql of db.client.dialect === 'postgresql' ? onPostgres : onSqlite) await db.raw(sql);
}
