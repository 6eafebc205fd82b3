export async function up(db) {
  // A redraw takes back its old matches' notices without reading everyone's inbox.
  await db.raw('create index notices_of_match on notices ("matchId") where "matchId" is not null');
}
