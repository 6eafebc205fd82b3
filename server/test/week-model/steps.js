import assert from 'node:assert/strict';
import { createClient } from '../support/client.js';
import { DAY, HOUR } from './model.js';

// Each step does one thing to the real server and to the model. A step's numbers pick from whatever
// there is at the time. One that is about a match gives it back, to be looked at closely.

export const instant = (time) => new Date(time).toISOString();
export const rupees = (paisa) => (paisa ? (paisa / 100).toFixed(2) : null);
const pick = (list, index) => list[index % list.length];

/** Mostly a match ahead, the nearest above all. A negative `index` picks from all there have been. */
const matchAt = (model, index) =>
  (index >= 0 && pick(model.ahead(), index)) || pick(model.matches, Math.abs(index));

/** Calls as `member`, and insists on the `refusal`, or on success. Gives the body if it succeeded. */
async function act({ model }, member, request, refusal = null) {
  model.actor = member;
  const reply = await member.call(...request);
  assert.equal(reply.status < 300 ? null : reply.body.code, refusal, String(reply.bytes));
  return refusal ? null : reply.body || {};
}

/** A step by a leader on one match. `plan` gives its `request`, its `refusal` and its `effect`. */
const onMatch = (plan) => async (scene, step) => {
  const { model } = scene;
  const match = matchAt(model, step.match);
  const { by = pick(model.leaders(), step.leader), ...planned } = plan(model, match, step);
  const [method, ending, body] = planned.request;
  const request = [method, `/matches/${match.id}${ending}`, body];
  if (await act(scene, by, request, planned.refusal ?? null)) planned.effect();
  return match;
};

const capFor = ({ minimum }, extra) => (extra === null ? null : minimum + extra);

/** Gives the model's clock and the server's a nudge, so that no two members joined together. */
function tick({ app, model }) {
  model.now += 1000;
  app.clock.freeze(instant(model.now));
}

export const STEPS = {
  answer: onMatch((model, match, { who, state, note = null }) => {
    const by = pick([...model.accounts(), ...model.standIns(match)], who);
    return {
      by,
      request: ['PUT', '/availability', { state, note }],
      refusal: model.whyClosed(match),
      effect: () => model.answer(match, by, state, note),
    };
  }),

  answerFor: onMatch((model, match, { who, state }) => {
    const member = pick(model.squadOf(match), who);
    return {
      request: ['PUT', '/availability', { state, userId: member.id }],
      refusal: model.whyClosed(match),
      effect: () => model.answer(match, member, state, null),
    };
  }),

  ready: onMatch((model, match, { on }) => ({
    request: on ? ['POST', '/ready', {}] : ['DELETE', '/ready'],
    refusal:
      model.whyClosed(match) ??
      (on && model.yeses(match).length < model.minimum ? 'not_enough_players' : null),
    effect: () => (match.ready = on),
  })),

  cap: onMatch((model, match, { extra, scope }) => ({
    request: ['PATCH', '/squad', { maxPlayers: capFor(model, extra), scope }],
    refusal: model.whyClosed(match) ?? (extra < 0 ? 'too_few_places' : null),
    effect: () => model.setTerms(match, scope, { cap: capFor(model, extra) }),
  })),

  fee: onMatch((model, match, { fee, scope }) => ({
    request: ['PATCH', '/squad', { fee: rupees(fee), scope }],
    effect: () => model.setTerms(match, scope, { fee }),
  })),

  pay: onMatch((model, match, { who, paid }) => {
    const member = pick(model.squadOf(match), who);
    const isAllowed = paid ? model.placed(match).includes(member) : match.answers.has(member);
    return {
      request: ['PUT', `/payments/${member.id}`, { paid }],
      refusal: isAllowed ? null : 'has_no_place',
      effect: () => (match.answers.get(member).paid = paid),
    };
  }),

  opponent: onMatch((model, match, { opponent, scope }) => ({
    request: ['PATCH', '', { opponentName: opponent, scope }],
    refusal: model.whyClosed(match),
    effect: () => model.setTerms(match, scope, { opponent }),
  })),

  newPlace: onMatch((model, match, { scope }) => {
    const place = `Court ${crypto.randomUUID()}`;
    return {
      request: ['POST', '/move', { locationText: place, scope }],
      refusal: model.whyClosed(match),
      effect: () => model.newPlace(match, scope, place),
    };
  }),

  newTime: onMatch((model, match, { hours, scope }) => {
    const startAt = match.startAt + hours * HOUR;
    return {
      request: ['POST', '/move', { startAt: instant(startAt), scope }],
      refusal: model.whyClosed(match) ?? (startAt <= model.now ? 'time_passed' : null),
      effect: () => model.newTime(match, scope, startAt),
    };
  }),

  cancel: onMatch((model, match, { scope }) => ({
    request: ['POST', '/cancel', { reason: 'Rain', scope }],
    refusal: model.whyNotCancel(match),
    effect: () => model.cancel(match, scope),
  })),

  score: onMatch((model, match) => {
    const refusals = {
      match_cancelled: match.cancelled,
      no_score_needed: !match.opponent,
      match_not_started: model.now < match.startAt,
      match_closed: !match.scoredAt && model.now >= match.startAt + 30 * DAY,
      score_final: match.scoredAt && model.now > match.scoredAt + 7 * DAY,
    };
    return {
      request: ['POST', '/result', { homeScore: 3, awayScore: 2 }],
      refusal: Object.keys(refusals).find((code) => refusals[code]),
      effect() {
        if (!match.scoredAt) model.tell(model.squadOf(match), 'result_entered', match);
        match.scoredAt ??= model.now;
      },
    };
  }),

  async schedule(scene, { leader, hours, weekly, opponent, extra, fee }) {
    const { model, team } = scene;
    // On the half hour, so that no nudge of the clock crosses a deadline.
    const startAt = Math.floor(model.now / HOUR + hours) * HOUR + HOUR / 2;
    const terms = { opponent, place: null, cap: capFor(model, extra), fee };
    const body = {
      ...{ teamId: team.id, startAt: instant(startAt), repeat: weekly ? 'weekly' : null },
      ...{ opponentName: opponent, maxPlayers: terms.cap, fee: rupees(fee) },
    };
    const isFull = weekly && model.series.filter(({ running }) => running).length === 5;
    const request = ['POST', '/matches', body];
    const by = pick(model.leaders(), leader);
    const made = await act(scene, by, request, isFull ? 'too_many_series' : null);
    if (!made) return null;
    const match = weekly ? model.addSeries(terms, startAt) : model.addMatch(terms, startAt);
    if (weekly) match.series.id = made.seriesId;
    return Object.assign(match, { id: made.id });
  },

  async addName(scene, { leader }) {
    const { model, team } = scene;
    tick(scene);
    const body = { displayName: `Name ${crypto.randomUUID().slice(0, 8)}` };
    const request = ['POST', `/teams/${team.id}/members`, body];
    const { userId } = await act(scene, pick(model.leaders(), leader), request);
    model.admit({ id: userId, hasAccount: false, role: 'player' });
  },

  async join(scene, { leader, who, replacing }) {
    const { app, model, team } = scene;
    tick(scene);
    const member = { ...(await app.user()), hasAccount: true, role: 'player' };
    const name = replacing ? pick(model.names(), who) : undefined;
    await member.post('/teams/join', { username: team.username });
    const path = `/teams/${team.id}/members/${member.id}/approve`;
    await act(scene, pick(model.leaders(), leader), ['POST', path, { replaces: name?.id }]);
    model.admit(member, name);
  },

  async seat({ app, model, team }, step) {
    const match = matchAt(model, step.match);
    const guest = { ...(await app.user()), hasAccount: true, role: 'player' };
    const isFull = model.yeses(match).length >= (match.cap ?? Infinity);
    const refusal = model.whyClosed(match) ?? (isFull && 'no_free_places');
    const seating = app.standIn(match, { id: team.id, captain: model.captain() }, guest);
    await (refusal ? assert.rejects(seating, new RegExp(refusal)) : seating);
    model.actor = model.captain();
    if (!refusal) model.seat(match, guest);
    return match;
  },

  /** `how` a stand-in of any match stops being one: leave, remove, block, delete or join. */
  async unseat(scene, { leader, who, how }) {
    const { model, team } = scene;
    const match = pick(
      model.ahead().filter((each) => model.standIns(each).length > 0),
      who,
    );
    if (!match) return null;
    const guest = pick(model.standIns(match), who);
    const by = pick(model.leaders(), leader);
    const ending = ['DELETE', `/matches/${match.id}/stand-ins/${guest.id}`];
    const ways = {
      leave: [guest, ending],
      remove: [by, ending],
      block: [by, ['PUT', `/me/blocked/${guest.id}`]],
      delete: [guest, ['DELETE', '/me']],
      join: [by, ['POST', `/teams/${team.id}/members/${guest.id}/approve`]],
    };
    tick(scene);
    if (how === 'join') await guest.post('/teams/join', { username: team.username });
    await act(scene, ...ways[how]);
    if (how === 'join') model.admit(guest);
    else model.unseat(match, guest);
    return match;
  },

  /** `how` is leave, remove or delete. A name can only be removed, and a captain only be deleted. */
  async drop(scene, { who, how }) {
    const { model, team } = scene;
    const member = pick(model.members, who);
    if (member.hasAccount && model.accounts().length === 1) return;
    const isDeleted = member.hasAccount && (how === 'delete' || member.role === 'captain');
    const by = isDeleted || (member.hasAccount && how === 'leave') ? member : model.captain();
    await act(scene, by, ['DELETE', isDeleted ? '/me' : `/teams/${team.id}/members/${member.id}`]);
    model.drop(member);
    if (isDeleted) model.erasePlacesOf(member);
  },

  async wait({ app, model }, { hours }) {
    model.actor = null;
    model.wait(hours * HOUR);
    app.clock.freeze(instant(model.now));
    await app.runJobs();
    // Sessions end within a month.
    for (const member of [...model.accounts(), ...model.matches.flatMap(model.standIns)]) {
      if (model.now - member.signedInAt < 20 * DAY) continue;
      const client = createClient(app.url, await app.tokenFor(member.contact));
      Object.assign(member, client, { signedInAt: model.now });
    }
  },
};
