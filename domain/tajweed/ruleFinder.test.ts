import { describe, expect, it } from 'vitest';
import { loadFullQuranText } from '../quran/quranText';
import { findWordRules } from './ruleFinder';
import { TOPIC_IDS_BY_FAMILY } from './syllabus';

const quranText = await loadFullQuranText();

/** Each case is: description, ref, word index, reading, and the expected rules among `topicIds`. */
function testRules(topicIds, cases) {
  it.each(cases)('%s (%s word %i, %s)', (_, ref, wordIndex, reading, expected) => {
    const found = findWordRules(quranText, ref, wordIndex, reading).map(({ topicId }) => topicId);
    expect(found.filter((topicId) => topicIds.includes(topicId))).toEqual(expected);
  });
}

describe('heavy letters', () => {
  testRules(
    ['heavy-letters'],
    [
      ['each heavy letter is found', '113:2', 3, 'stop', ['heavy-letters', 'heavy-letters']],
      ['a sad read as seen leaves only the ta', '7:69', 21, 'continue', ['heavy-letters']],
    ],
  );
});

describe('qalqalah', () => {
  testRules(
    ['qalqalah'],
    [
      ['written sukun', '112:3', 1, 'continue', ['qalqalah']],
      ['stopping creates it', '113:1', 3, 'stop', ['qalqalah']],
      ['continuing keeps the vowel', '113:1', 3, 'continue', []],
      ['a doubled final letter', '111:1', 4, 'stop', ['qalqalah']],
      ['fathatan keeps its vowel at a stop', '72:2', 8, 'stop', []],
      ['a merged letter has none', '5:28', 1, 'continue', []],
      ['stopping undoes a merger', '2:256', 4, 'stop', ['qalqalah']],
      ['a silent alif does not prevent it', '11:68', 6, 'stop', ['qalqalah']],
      ['the name of the letter sad', '38:1', 0, 'continue', ['qalqalah']],
    ],
  );
});

describe('noon sakinah and tanween', () => {
  testRules(TOPIC_IDS_BY_FAMILY.noon, [
    ['a throat letter in the word', '1:7', 2, 'continue', ['izhar-halqi']],
    ['a hamzah on a tatweel', '6:26', 3, 'continue', ['izhar-halqi']],
    ['ya in the next word', '99:7', 0, 'continue', ['idgham-ghunnah']],
    ['ra in the next word', '2:5', 3, 'continue', ['idgham-no-ghunnah']],
    ['ya in the same word', '87:16', 3, 'stop', ['izhar-mutlaq']],
    ['ba in the word', '104:4', 1, 'continue', ['iqlab']],
    ['stopping cancels a cross-word rule', '113:2', 0, 'stop', []],
    ['a small meem at a stop', '110:3', 6, 'stop', []],
    ['continuing into the basmala', '110:3', 6, 'continue', ['iqlab']],
    ['tanween before hamzat al-wasl', '112:1', 3, 'continue', []],
    ['a saktah blocks merging', '75:27', 1, 'continue', []],
    ['the small noon', '21:88', 6, 'continue', ['ikhfa-haqiqi']],
    ['Ya Seen stays clear', '36:1', 0, 'continue', ['izhar-mutlaq']],
    ['Noon stays clear', '68:1', 0, 'continue', ['izhar-mutlaq']],
    ['Ta Seen Meem merges', '26:1', 0, 'stop', ['idgham-ghunnah']],
    ['two hidden noons in letter names', '42:2', 0, 'stop', ['ikhfa-haqiqi', 'ikhfa-haqiqi']],
  ]);
});

describe('ghunnah and meem sakinah', () => {
  testRules(TOPIC_IDS_BY_FAMILY.meem, [
    ['a doubled noon', '114:1', 3, 'stop', ['ghunnah']],
    ['a doubled final meem at a stop', '78:1', 0, 'stop', ['ghunnah']],
    ['starting drops the shaddah of a merger', '2:5', 3, 'start', []],
    ['meem before ba', '105:4', 0, 'continue', ['ikhfa-shafawi']],
    ['meem before meem', '106:4', 1, 'continue', ['idgham-shafawi']],
    ['meem before ta', '105:1', 0, 'continue', ['izhar-shafawi']],
    ['lam merges into meem by name', '2:1', 0, 'stop', ['idgham-shafawi']],
    ['the last meem of 3:1 takes a fathah', '3:1', 0, 'continue', ['idgham-shafawi']],
  ]);
});

describe('the lam of the article', () => {
  testRules(
    ['lam-qamariyyah', 'lam-shamsiyyah'],
    [
      ['a moon letter', '113:1', 3, 'stop', ['lam-qamariyyah']],
      ['a sun letter', '91:1', 0, 'start', ['lam-shamsiyyah']],
      ['a moon letter after the prefix lam', '2:2', 6, 'stop', ['lam-qamariyyah']],
      ['a sun letter after the prefix lam', '78:22', 0, 'start', ['lam-shamsiyyah']],
      ['after the question hamzah', '10:91', 0, 'start', ['lam-qamariyyah']],
      ['al-layl, written with one lam', '92:1', 0, 'start', ['lam-shamsiyyah']],
      ['al-Aykah, written without alif', '26:176', 2, 'continue', ['lam-qamariyyah']],
      ['an article that takes a kasrah before hamzat al-wasl', '49:11', 29, 'continue', []],
      ['the verb iltaqa', '3:155', 5, 'continue', []],
      ["the verb wal'anhum", '33:68', 5, 'continue', []],
      ['the verb walghaw', '41:26', 7, 'continue', []],
      ['the lam of command', '106:3', 0, 'start', []],
      ['the verb alhakum', '102:1', 0, 'start', []],
    ],
  );
});

describe('the lam of the name Allah', () => {
  testRules(
    ['lam-allah-heavy', 'lam-allah-light'],
    [
      ['after dammah', '110:1', 3, 'continue', ['lam-allah-heavy']],
      ['after kasrah', '1:1', 1, 'continue', ['lam-allah-light']],
      ['starting ignores the previous word', '1:1', 1, 'start', ['lam-allah-heavy']],
      ['a prefix decides even when starting', '1:2', 1, 'start', ['lam-allah-light']],
      ['after a dropped ya', '14:10', 3, 'continue', ['lam-allah-light']],
      ['after fathatan', '7:164', 7, 'continue', ['lam-allah-light']],
      ['after the tanween of the previous ayah', '112:2', 0, 'continue', ['lam-allah-light']],
      ['after Alif Lam Meem', '3:2', 0, 'continue', ['lam-allah-heavy']],
      ['in Allahumma', '3:26', 1, 'continue', ['lam-allah-light']],
      ['after the lengthened question hamzah', '27:59', 8, 'continue', ['lam-allah-heavy']],
      ['al-lahab is another word', '77:31', 5, 'stop', []],
    ],
  );
});

describe('ra', () => {
  testRules(
    ['ra-heavy', 'ra-light', 'ra-either'],
    [
      ['sukun after fathah', '105:3', 0, 'start', ['ra-heavy']],
      ['sukun after an original kasrah', '89:10', 0, 'start', ['ra-light']],
      ['after hamzat al-wasl', '89:28', 0, 'start', ['ra-heavy']],
      ['after a kasrah in the previous word', '24:50', 4, 'continue', ['ra-heavy']],
      ['before a heavy letter in the word', '89:14', 2, 'stop', ['ra-heavy']],
      ['before a heavy letter in the next word', '70:5', 0, 'continue', ['ra-light']],
      ['kasrah while continuing', '89:1', 0, 'continue', ['ra-light']],
      ['stopped after sukun and fathah', '89:1', 0, 'stop', ['ra-heavy']],
      ['stopped after sukun and kasrah', '89:5', 5, 'stop', ['ra-light']],
      ['stopped after a leen ya', '97:3', 2, 'stop', ['ra-light']],
      ['stopped after a madd waw', '52:1', 0, 'stop', ['ra-heavy']],
      ['doubled and stopped after kasrah', '54:2', 6, 'stop', ['ra-light']],
      ['imalah', '11:41', 5, 'continue', ['ra-light']],
      ['firq', '26:63', 10, 'continue', ['ra-either']],
      ['stopping on firq', '26:63', 10, 'stop', ['ra-heavy']],
      ['stopping on Misr', '12:99', 9, 'stop', ['ra-either']],
      ['continuing from Misr', '12:99', 9, 'continue', ['ra-heavy']],
      ['continuing from al-qitr', '34:12', 9, 'continue', ['ra-light']],
      ['stopping on wa-nudhur', '54:16', 3, 'stop', ['ra-either']],
      ['an-nudhur has lost no ya', '54:23', 2, 'stop', ['ra-heavy']],
    ],
  );
});

describe('madd', () => {
  testRules(TOPIC_IDS_BY_FAMILY.madd, [
    ['natural', '114:1', 1, 'continue', ['madd-tabii']],
    ['dropped before hamzat al-wasl', '1:6', 0, 'start', []],
    ['restored by stopping', '1:6', 0, 'stop', ['madd-tabii']],
    ['the alif of ana when continuing', '109:4', 1, 'continue', []],
    ['the alif of ana before hamzah', '18:34', 7, 'continue', []],
    ['the alif of ana when stopping', '109:4', 1, 'stop', ['madd-tabii']],
    ['the first qawarira', '76:15', 7, 'stop', ['madd-tabii', 'madd-tabii', 'madd-tabii']],
    ['the second qawarira', '76:16', 0, 'stop', ['madd-tabii', 'madd-arid']],
    ['stopping on huwa', '112:1', 1, 'stop', ['madd-tabii']],
    ['the unwritten alif of the name Allah', '82:19', 8, 'stop', ['madd-arid']],
    ['hamzah first', '103:3', 2, 'continue', ['madd-badal', 'madd-tabii']],
    ["starting on i'tuni", '10:79', 2, 'start', ['madd-badal', 'madd-tabii', 'madd-tabii']],
    ['lazim displaces badal', '5:2', 15, 'continue', ['madd-lazim-kalimi', 'madd-tabii']],
    ['munfasil displaces badal', '12:16', 0, 'continue', ['madd-muttasil', 'madd-munfasil']],
    ['stopped fathatan', '110:3', 6, 'stop', ['madd-tabii', 'madd-iwad']],
    ['stopped fathatan on hamzah', '78:14', 3, 'stop', ['madd-muttasil', 'madd-iwad']],
    ['stopped fathatan on ta marbutah', '98:2', 5, 'stop', []],
    ["the saktah after 'iwaja", '18:1', 10, 'continue', ['madd-iwad']],
    ['lesser silah', '111:2', 3, 'continue', ['madd-tabii', 'madd-silah-sughra']],
    ['greater silah', '104:3', 2, 'continue', ['madd-tabii', 'madd-silah-kubra']],
    ['stopping cancels silah', '104:3', 2, 'stop', ['madd-tabii']],
    ['the written silah of fihi', '25:69', 6, 'continue', ['madd-tabii', 'madd-silah-sughra']],
    ['no silah in yardahu', '39:7', 12, 'continue', []],
    [
      'a small waw that is no silah',
      '38:26',
      0,
      'start',
      ['madd-tabii', 'madd-tabii', 'madd-tabii'],
    ],
    ['attention ha', '2:31', 11, 'continue', ['madd-munfasil', 'madd-muttasil']],
    ["the root ha of ha'um", '69:19', 6, 'continue', ['madd-muttasil']],
    ['stopping cancels munfasil', '108:1', 0, 'stop', ['madd-tabii']],
    ['leen at a stop', '106:4', 6, 'stop', ['madd-leen']],
    ['no leen while continuing', '106:4', 6, 'continue', []],
    ['a shaddah follows', '1:7', 8, 'stop', ['madd-lazim-kalimi', 'madd-arid']],
    ['a merged article follows', '6:143', 9, 'continue', ['madd-lazim-kalimi']],
    ['a permanent sukun follows', '10:91', 0, 'start', ['madd-lazim-kalimi', 'madd-badal']],
    ['two-letter names', '20:1', 0, 'stop', ['madd-tabii', 'madd-tabii']],
    ['the name alif has none', '2:1', 0, 'stop', ['madd-lazim-harfi', 'madd-lazim-harfi']],
  ]);
});

describe('other mergers', () => {
  testRules(TOPIC_IDS_BY_FAMILY.mergers, [
    ['ba into ba', '2:60', 5, 'continue', ['idgham-mutamathilayn']],
    ['kaf into kaf inside a word', '4:78', 2, 'continue', ['idgham-mutamathilayn']],
    ['a leen waw into waw', '83:3', 2, 'continue', ['idgham-mutamathilayn']],
    ['a madd waw does not merge', '103:3', 2, 'continue', []],
    ['dal into ta', '109:4', 4, 'stop', ['idgham-mutajanisayn']],
    ['incomplete merging', '5:28', 1, 'continue', ['idgham-mutajanisayn']],
    ['ba into meem', '11:42', 13, 'continue', ['idgham-mutajanisayn']],
    ['qaf into kaf', '77:20', 1, 'continue', ['idgham-mutaqaribayn']],
    ['a saktah blocks lam into ra', '83:14', 1, 'continue', []],
  ]);
});

describe('starting and stopping', () => {
  testRules(
    ['waqf-signs', 'saktah'],
    [
      ['a pause mark', '6:36', 3, 'continue', ['waqf-signs']],
      ['the sajdah sign is no pause mark', '96:19', 4, 'stop', []],
      ['a saktah beside a pause mark', '36:52', 5, 'continue', ['saktah', 'waqf-signs']],
      ['a saktah between ayat', '18:1', 10, 'continue', ['saktah']],
      ['stopping replaces the saktah', '18:1', 10, 'stop', []],
      ['a small seen inside a word', '2:245', 13, 'continue', []],
    ],
  );

  it.each([
    ['the article', '1:2', 0, 'fathah'],
    ['a third letter with kasrah', '1:6', 0, 'kasrah'],
    ['a third letter with dammah', '15:46', 0, 'dammah'],
    ['a doubled letter with fathah before a dammah', '4:1', 2, 'kasrah'],
    ['a temporary dammah', '38:6', 4, 'kasrah'],
    ['a noun with a third dammah', '55:78', 1, 'kasrah'],
    ['a verb whose root starts with lam', '3:155', 5, 'kasrah'],
  ])('starts hamzat al-wasl for %s (%s word %i) with %s', (_, ref, wordIndex, expected) => {
    expect(findWordRules(quranText, ref, wordIndex, 'start')[0].cause.vowel).toBe(expected);
  });
});

it.each([
  ['1:8', 0],
  ['1:1', 4],
  ['1:1', -1],
])('rejects %s word %i', (ref, wordIndex) => {
  expect(() => findWordRules(quranText, ref, wordIndex, 'stop')).toThrow(RangeError);
});
