import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold, matchesWords, searchKeyOf, wordsOf } from '../text.js';

const FOUND_BY = {
  'Kathmandu Kings': ['kin KAT', '"kings"', 'kathmandu,kings'],
  'St. Xavier’s Old Boys': ["xavier's", 'xaviers', 'xavier‘s', 'xavierʼs', 'xavier´s', 'st.xavier'],
  "Xavier's XI": ['xavier’s', 'xaviers', 'xavier`s', 'xavier＇s', 'xavier s'],
  'Xaviers XI': ["xavier's", 'xavier’s'],
  "O'Neil’s 'A' Team": ['oneil', 'neil', "o'neils", 'a team'],
  '⚽️Lions⚽️ United': ['lions', '⚽lions', 'lions🦁'],
  '[GG]Wolves': ['wolves', 'gg', '[gg]', 'ggwolves'],
  Team_Alpha: ['alpha', 'team alpha', 'team_a', 'teamalpha'],
  'Red|Blue+Green—Gold•Grey।Tan': ['blue', 'green', 'gold', 'grey', 'tan'],
  'F.C. Jhapa': ['fc jhapa', 'f.c. jhapa', 'f c jhapa', 'F. C. Jhapa'],
  'F. C. Jhapa': ['fc jhapa', 'f.c jhapa'],
  'A.F.C.Jhapa': ['afc jhapa', 'jhapa'],
  'Jhapa FC': ['f.c. jhapa', 'jhapa f.c'],
  'Pokhara U-19': ['u19', 'u 19', 'u-19'],
  काठमाडौँ: ['काठमाडौं', 'काठमाडा\u0948ं', 'काठ'],
  'काठमाडौं ११': ['काठमाडौँ', '11', '१', '١١'],
  'Jhapa 1️⃣1️⃣': ['११', '11'],
  'ज़ोन एफ.सी.': ['जोन', 'एफसी'],
  'Pātan ÉTOILES Łódź Straße': ['patan etoiles lodz strasse'],
  '𝐊𝐢𝐧𝐠𝐬 ＦＣ': ['kings fc'],
  ΟΔΥΣΣΕΑΣ: ['οδυσσέας'],
  النَّصْر: ['النصر'],
};

test('a name is found however its signs, accents and digits are typed', () => {
  for (const [name, queries] of Object.entries(FOUND_BY)) {
    for (const query of queries) assert.ok(matchesWords(name, query), `${query} for ${name}`);
  }
});

test('a name is found at every letter while it is typed', () => {
  for (const name of Object.keys(FOUND_BY)) {
    let typed = '';
    for (const char of name) assert.ok(matchesWords(name, (typed += char)), typed);
  }
});

test('only the starts of words are matched, and no sign is a wildcard', () => {
  for (const query of ['ings', '%ings', 'k_ngs', 'kings x', 'k.k.']) {
    assert.ok(!matchesWords('Kathmandu Kings', query), query);
  }
  for (const query of ['ठमा', 'कठ']) assert.ok(!matchesWords('काठमाडौं', query), query);
  assert.deepEqual(wordsOf("% _ ⚽️ ' \u0301 ा"), []);
});

test('the keys that rows store are as the last migration made them', () => {
  const name = '  St. Xavier’s  F.C. [GG]Łódź_U-१९ काठमाडौँ ';
  const advice = 'Stored keys are now out of date: add a migration that makes them again.';
  assert.equal(fold(name), "st. xavier's f.c. [gg]lodz_u-19 काठमाडौं", advice);
  assert.equal(
    searchKeyOf(name, 'old_boys'),
    ' st xaviers fc gg lodz u 19 काठमाडौं xavier s f c gglodzu19 old boys oldboys',
    advice,
  );
});
