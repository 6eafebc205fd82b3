import { world } from './server';

/** A scheduled match, and its path `at`. `fields` are the home team's. */
export async function fixture({ inHours, ...fields } = {}) {
  const home = await world.team(fields);
  const away = await world.team({ sport: home.sport });
  const match = await world.match(home, away, { inHours });
  return { home, away, match, at: `matches/${match.id}` };
}

/** A futsal match whose home team of five has all said yes and is marked ready. */
export async function readyFixture() {
  const scene = await fixture({ size: 5 });
  await world.answer(scene.match, scene.home.people, 'yes');
  await scene.home.captain.post(`/${scene.at}/ready`, {});
  return scene;
}
