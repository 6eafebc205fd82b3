import assert from 'node:assert/strict';
import { test } from 'node:test';
import i18next from 'i18next';
import 'moment-timezone';
import { initI18n } from '../i18n.js';
import { NOTICE_SWITCHES, NOTICE_TYPES, describeNotice, subjectOf, switchOf } from '../notices.js';

const { t } = initI18n(i18next.createInstance(), { getZone: () => 'Asia/Kathmandu' });
const params = { team: 'Kings', opponent: 'Bulls', cause: 'left', yesCount: 4, minimum: 5 };

test('a cleared ready says who, why and the count now', () => {
  assert.equal(
    describeNotice(t, { type: 'ready_cleared', params: { ...params, player: 'Hema' } }),
    'Kings is no longer ready to play Bulls: Hema left the team. Now 4 of 5.',
  );
});

test('times are in the deployment’s zone', () => {
  const notice = {
    type: 'match_scheduled',
    params: { ...params, startAt: '2030-03-06T12:15:00Z' },
  };
  assert.equal(describeNotice(t, notice), 'Can you play? Kings vs Bulls, Wed 6 Mar, 18:00');
});

test('a name that looks like a placeholder stays as it was typed', () => {
  for (const team of [
    '{{opponent}}',
    '$t(terms.appName)',
    '$& <b>',
    '{{- cause}}',
    '{{yesCount}}',
  ]) {
    assert.equal(
      describeNotice(t, { type: 'ready_cleared', params: { ...params, team, player: team } }),
      `${team} is no longer ready to play Bulls: ${team} left the team. Now 4 of 5.`,
    );
  }
});

test('a deleted player and an unknown type still read as sentences', () => {
  assert.equal(describeNotice(t, { type: 'member_left', params }), 'A former player left Kings');
  assert.equal(
    describeNotice(t, { type: 'from_the_future', params }),
    'Something has changed. Update the app to see what.',
  );
});

test('a count above the minimum does not read as a fraction of it', () => {
  const plenty = { ...params, player: 'Hema', yesCount: 12 };
  for (const type of ['yes_dropped', 'yes_restored']) {
    assert.match(
      describeNotice(t, { type, params: plenty }),
      /has 12 to play Bulls, and the minimum is 5\.$/,
    );
  }
});

test('every type of notice has a sentence and a switch', () => {
  for (const type of Object.keys(NOTICE_TYPES)) {
    assert.notEqual(describeNotice(t, { type, params }), t('notices.unknown'), type);
    assert.ok(NOTICE_SWITCHES.includes(switchOf(type)), type);
  }
});

test('a notice opens the subject that its type declares, whatever other ids it holds', () => {
  const ids = { teamId: 't', matchId: 'm', bookingId: 'b', tournamentId: 'c' };
  assert.deepEqual(subjectOf({ type: 'reminder', ...ids }), { kind: 'match', id: 'm' });
  assert.deepEqual(subjectOf({ type: 'member_left', ...ids }), { kind: 'team', id: 't' });
  assert.deepEqual(subjectOf({ type: 'from_the_future', ...ids }), {});
});
