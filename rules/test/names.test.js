import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewNameList, readNameList } from '../name-list.js';
import { namesFor } from '../names.js';

const LISTS = {
  'Hari Thapa': ['Hari Thapa'],
  'Write your name if you can come\nHari': ['Hari'],
  '1. José María de la Cruz Vega': ['José María de la Cruz Vega'],
  'Saturday futsal ⚽ 7am\n1. Hari ✅\n2) Sita Rai👍🏽\n3- Pemba\n4.\n5. \nBring water': [
    'Hari',
    'Sita Rai',
    'Pemba',
  ],
  'शनिबार ७ बजे\n१. राम\n२) सीता\n३। हरि\n४.': ['राम', 'सीता', 'हरि'],
  '١. أحمد\n٢. علي': ['أحمد', 'علي'],
  '*Who is in?*\n- Hari\n• Sita\n* Pemba\n-': ['Hari', 'Sita', 'Pemba'],
  '1️⃣ Hari\n2️⃣Sita\n🔟 Pemba\n1️⃣1️⃣ Anil\n⑫ Gita': ['Hari', 'Sita', 'Pemba', 'Anil', 'Gita'],
  '1. Hari 2. Sita 3.Pemba': ['Hari', 'Sita', 'Pemba'],
  '7 am at Dhuku\n1 Hari\n2 Sita\n3Pemba': ['Hari', 'Sita', 'Pemba'],
  '7:00 Saturday\r\n1.\u2060 \u2060Hari\r\n2.\tSita': ['Hari', 'Sita'],
  'Coming: Hari, Sita, Pemba and Anil.': ['Hari', 'Sita', 'Pemba', 'Anil'],
  'Office team:\n✅ Hari\n✔️ Sita\n❌ Pemba': ['Hari', 'Sita', 'Pemba'],
  'Futsal, Saturday\nHari\nSita': ['Hari', 'Sita'],
  '1. Hari (paid)\n2. Sita - keeper\n3. @Pemba +1\n4. Anil 9841234567\n5. *Gita*': [
    'Hari',
    'Sita',
    'Pemba',
    'Anil',
    'Gita',
  ],
  '1. Hari (IT)\n2. Hari 2\n3. Anne-Marie O’Neil\n4. Sunday Oliseh\n5. Ram K.C.': [
    'Hari (IT)',
    'Hari 2',
    'Anne-Marie O’Neil',
    'Sunday Oliseh',
    'Ram K.C.',
  ],
  '[07:15, 06/01/2030] Sita: 1. Hari\n2. Pemba': ['Hari', 'Pemba'],
  '1. आचार्\u200dय\n2. 👨‍👩‍👧': ['आचार्\u200dय'],
  '1.\n2.\n⚽\n': [],
};

for (const [pasted, names] of Object.entries(LISTS)) {
  test(`reads ${JSON.stringify(pasted)}`, () => {
    const read = readNameList(pasted).filter(({ isAside }) => !isAside);
    assert.deepEqual(
      read.map(({ name }) => name),
      names,
    );
  });
}

test('the preview doubts whoever may be on the roster, and drops no line that has words', () => {
  const members = ['Hari Thapa', 'Bikash Rai', 'Ram Karki'].map((displayName) => ({ displayName }));
  const pasted = `Saturday\n1. hari thapa\n2. Hari Gurung\n3. Vikas\n4. Sita Rai\n5. SITA RAI\n6. ${'x'.repeat(51)}`;
  assert.deepEqual(
    previewNameList(pasted, members).map(({ doubt }) => doubt),
    ['aside', 'onRoster', null, 'lookAlike', null, 'repeated', 'tooLong'],
  );
});

test('the names that someone may be come likeliest first, and a surname alone is not likely', () => {
  const names = ['Sita Thapa', 'Pemba', 'Dipak dai', 'Dipak T', 'Deep'];
  const members = names.map((displayName) => ({ displayName, hasAccount: false }));
  const ranked = namesFor(members, { displayName: 'Deepak Thapa', username: 'dt_99' });
  assert.deepEqual(
    ranked.map(({ displayName, likely }) => [displayName, likely]),
    [
      ['Dipak T', true],
      ['Dipak dai', true],
      ['Deep', true],
      ['Sita Thapa', false],
      ['Pemba', false],
    ],
  );
});
