// A team's ordinary week, as docs/matches.md tells it. It imports nothing from `rules/`, so that a
// slip there cannot hide itself. Times are milliseconds, in a zone whose clocks never change.

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

const without = (list, item) => list.filter((each) => each !== item);

/**
 * A member is `{id, hasAccount, role}`. One who `isStandIn` is in one match's answers, and not in
 * `members`. The methods throw nothing: the steps ask `why…` first.
 */
export class TeamModel {
  members = [];
  matches = [];
  series = [];
  /** What the current step must tell people, as `{member, type, match}`. */
  told = [];
  actor = null;

  constructor(minimum, now) {
    Object.assign(this, { minimum, now });
  }

  accounts = () => this.members.filter(({ hasAccount }) => hasAccount);
  names = () => this.members.filter(({ hasAccount }) => !hasAccount);
  leaders = () => this.members.filter(({ role }) => role !== 'player');
  captain = () => this.members.find(({ role }) => role === 'captain');
  isOpen = (match) => !match.cancelled && match.startAt > this.now;
  ahead = () => this.matches.filter(this.isOpen).sort((a, b) => a.startAt - b.startAt);
  isAsked = (match) => !match.series || match.startAt - this.now <= WEEK;
  stateOf = (match, member) => match.answers.get(member)?.state ?? null;
  yeses = (match) => match.line.filter((member) => this.stateOf(match, member) === 'yes');
  placed = (match) => this.yeses(match).slice(0, match.cap ?? Infinity);
  waiting = (match) => this.yeses(match).slice(match.cap ?? Infinity);
  standIns = (match) => [...match.answers.keys()].filter(({ isStandIn }) => isStandIn);
  squadOf = (match) => [...this.members, ...this.standIns(match)];
  weeksOf = (series) => this.matches.filter((match) => match.series === series);

  /** In paisa: the least that covers the fee. */
  shareOf(match) {
    const payers = this.placed(match).length;
    return match.fee && payers ? Math.floor((match.fee + payers - 1) / payers) : null;
  }

  statusOf(match) {
    if (match.cancelled) return 'cancelled';
    const length = match.opponent ? 30 * DAY : 2 * HOUR;
    return match.scoredAt || this.now >= match.startAt + length ? 'completed' : 'scheduled';
  }

  whyNotCancel(match) {
    if (this.statusOf(match) !== 'scheduled') return `match_${this.statusOf(match)}`;
    if (this.isOpen(match)) return null;
    return match.opponent ? 'report_not_played' : 'match_started';
  }

  whyClosed(match) {
    if (match.cancelled) return 'match_cancelled';
    return this.isOpen(match) ? null : 'match_started';
  }

  /** Nobody hears of their own action, or twice about one match, and a name hears nothing. */
  tell(members, type, match, { actorToo = false, passedOn = false } = {}) {
    for (const member of members) {
      if (!member.hasAccount || (member === this.actor && !actorToo)) continue;
      const theirs = this.told.filter((each) => each.member === member && !each.passedOn);
      if (match && !passedOn && theirs.some((each) => each.match === match)) continue;
      this.told.push({ member, type, match, passedOn });
    }
  }

  tellMoved(members, type, match) {
    for (const member of members) {
      if (member.hasAccount) this.tell([member], type, match);
      else this.tell(this.leaders(), `name_${type}`, match, { passedOn: true });
    }
  }

  movingPlaces(match, change) {
    const [placed, waiting] = [this.placed(match), this.waiting(match)];
    change();
    const among = (now, before) => now.filter((member) => before.includes(member));
    this.tellMoved(among(this.placed(match), waiting), 'place_won', match);
    this.tellMoved(among(this.waiting(match), placed), 'place_lost', match);
  }

  loseYes(match, member) {
    if (match.ready && this.yeses(match).length < this.minimum) {
      match.ready = false;
      this.tell(this.leaders(), 'ready_cleared', match, { actorToo: true });
    } else this.tell(without(this.leaders(), member), 'yes_dropped', match);
  }

  answer(match, member, state, ownNote) {
    if (member.isStandIn && state === 'no') return this.unseat(match, member);
    const before = match.answers.get(member) ?? { state: null, paid: false, note: null };
    const setBy = member === this.actor ? null : this.actor;
    if (setBy && before.state === state) return;
    const confirms = before.earlier === 'yes' && this.now <= match.movedAt + DAY;
    const keepsPlace = state === 'yes' && (before.state === 'yes' || confirms);
    const note = setBy ? before.note : ownNote;
    this.movingPlaces(match, () => {
      match.answers.set(member, { state, note, setBy, paid: before.paid, earlier: null });
      if (!keepsPlace) match.line = [...without(match.line, member), member];
    });
    if (before.state === 'yes' && state !== 'yes') this.loseYes(match, member);
    if (setBy) this.tell([member], 'answer_set', match);
    const makesUp = state === 'yes' && this.yeses(match).length === this.minimum;
    if (makesUp && before.state !== 'yes') this.tell(this.leaders(), 'minimum_reached', match);
  }

  seat(match, guest) {
    guest.isStandIn = true;
    match.answers.set(guest, { state: 'yes', note: null, setBy: null, paid: false, earlier: null });
    match.line.push(guest);
    this.tell([guest], 'stand_in_seated', match);
    if (this.yeses(match).length === this.minimum)
      this.tell(this.leaders(), 'minimum_reached', match);
  }

  unseat(match, guest) {
    this.movingPlaces(match, () => match.answers.delete(guest));
    this.loseYes(match, guest);
    this.tell([guest], 'stand_in_released', match);
  }

  /** With a `name`, the newcomer takes over all that it answered. */
  admit(member, name) {
    member.isStandIn = false;
    this.members = [...without(this.members, name), member];
    for (const match of this.matches.filter(({ answers }) => answers.has(name))) {
      match.answers.set(member, match.answers.get(name));
      match.answers.delete(name);
      match.line = match.line.map((each) => (each === name ? member : each));
    }
    for (const match of this.ahead().filter(this.isAsked)) {
      if (!this.stateOf(match, member)) this.tell([member], 'match_scheduled', match);
    }
  }

  drop(member) {
    this.members = without(this.members, member);
    if (member.role === 'captain') (this.leaders()[0] ?? this.accounts()[0]).role = 'captain';
    for (const match of this.matches.filter(({ startAt }) => startAt > this.now)) {
      const saidYes = this.stateOf(match, member) === 'yes';
      if (match.cancelled || !saidYes) match.answers.delete(member);
      else {
        this.movingPlaces(match, () => match.answers.delete(member));
        this.loseYes(match, member);
      }
    }
  }

  /** A typed place goes with its typist's account. Members hear of a series' nearest week only. */
  erasePlacesOf(member) {
    const isTheirs = ({ typist }) => typist === member;
    const losing = this.ahead().filter(isTheirs);
    for (const match of losing) {
      const isNearest =
        !match.series || match === losing.find(({ series }) => series === match.series);
      const audience = [...(isNearest ? this.accounts() : []), ...this.standIns(match)];
      for (const each of audience)
        this.told.push({ member: each, type: 'match_place_erased', match });
    }
    const plans = this.series.map(({ terms }) => terms);
    for (const each of [...this.matches, ...plans].filter(isTheirs)) each.place = null;
  }

  /** `terms` are the `opponent`, `place`, `cap` and `fee`. */
  addMatch(terms, startAt, series, week) {
    const match = { ...terms, startAt, series, week, answers: new Map(), line: [], ready: false };
    this.matches.push(match);
    if (this.isAsked(match)) this.tell(this.members, 'match_scheduled', match);
    return match;
  }

  addSeries(terms, startAt) {
    const series = { terms, weekZero: startAt, made: 0, running: true };
    this.series.push(series);
    this.topUp(series);
    return this.weeksOf(series)[0];
  }

  needsWeek(series) {
    const ahead = this.weeksOf(series).filter(({ startAt }) => startAt > this.now);
    const nextStart = series.weekZero + series.made * WEEK;
    return series.running && (ahead.length < 4 || nextStart - this.now <= 4 * WEEK);
  }

  topUp(series) {
    for (; this.needsWeek(series); series.made += 1) {
      const startAt = series.weekZero + series.made * WEEK;
      if (startAt > this.now) this.addMatch(series.terms, startAt, series, series.made);
    }
  }

  /** The weeks that a change reaches, and the series if it reaches that too. */
  reach(match, scope) {
    const series = scope === 'following' ? match.series : undefined;
    const later = this.ahead().filter((each) => each.series === series && each.week > match.week);
    return { series, weeks: series ? [match, ...later] : [match] };
  }

  setTerms(match, scope, terms) {
    const { series, weeks } = this.reach(match, scope);
    if (series) series.terms = { ...series.terms, ...terms };
    for (const week of weeks) this.movingPlaces(week, () => Object.assign(week, terms));
  }

  tellOfMove(match, series, wasAsked) {
    const everyone = series || wasAsked || this.isAsked(match);
    const audience = this.members.filter((member) => everyone || match.answers.has(member));
    this.tell(audience, 'match_moved', match);
  }

  newPlace(match, scope, place) {
    this.setTerms(match, scope, { place, typist: this.actor });
    const { series, weeks } = this.reach(match, scope);
    for (const week of weeks) this.tell(this.standIns(week), 'match_moved', week);
    this.tellOfMove(match, series);
  }

  newTime(match, scope, startAt) {
    const { series, weeks } = this.reach(match, scope);
    const wasAsked = this.isAsked(match);
    if (series) series.weekZero = startAt - match.week * WEEK;
    for (const week of weeks) {
      const time = series ? series.weekZero + week.week * WEEK : startAt;
      if (time === week.startAt) continue;
      Object.assign(week, { startAt: time, movedAt: this.now, ready: false });
      this.tell(this.standIns(week), 'match_moved', week);
      for (const answer of [...week.answers.values()].filter(({ state }) => state)) {
        Object.assign(answer, { earlier: answer.state, state: null, setBy: null });
      }
    }
    this.tellOfMove(match, series, wasAsked);
    if (match.series) this.topUp(match.series);
  }

  cancel(match, scope) {
    const { series, weeks } = this.reach(match, scope);
    if (series) series.running = false;
    for (const week of weeks) {
      Object.assign(week, { cancelled: true, ready: false });
      this.tell(this.standIns(week), 'match_cancelled', week);
    }
    this.tell(this.members, 'match_cancelled', match);
  }

  isSilent(series) {
    const weeks = this.weeksOf(series).filter(({ cancelled }) => !cancelled);
    const fourthLast = weeks.filter(({ startAt }) => startAt <= this.now).at(-4);
    return fourthLast && weeks.slice(weeks.indexOf(fourthLast)).every((m) => m.answers.size === 0);
  }

  stop(series) {
    series.running = false;
    for (const week of this.weeksOf(series).filter(this.isOpen)) week.cancelled = true;
    this.tell(this.leaders(), 'series_stopped');
  }

  /** Time passes, and then the jobs run once. */
  wait(length) {
    const [since, known] = [this.now, [...this.matches]];
    this.now += length;
    for (const series of this.series.filter((each) => this.needsWeek(each))) {
      if (this.isSilent(series)) this.stop(series);
      else this.topUp(series);
    }
    for (const match of known.filter((each) => this.statusOf(each) === 'scheduled')) {
      const came = (offset) => since < match.startAt + offset && match.startAt + offset <= this.now;
      if (!this.isOpen(match)) {
        const isFresh = this.now < match.startAt + 2 * DAY;
        if (came(2 * HOUR) && isFresh) this.tell(this.leaders(), 'result_needed', match);
        continue;
      }
      const warning = this.yeses(match).length < this.minimum ? 'still_short' : 'not_ready_yet';
      if (!match.ready && (came(-DAY) || came(-3 * HOUR)))
        this.tell(this.leaders(), warning, match);
      const silent = this.squadOf(match).filter((member) => !this.stateOf(match, member));
      if (came(-DAY)) this.tell(silent, 'reminder', match);
      if (match.series && came(-WEEK)) this.tell(silent, 'match_scheduled', match);
    }
  }
}
