import { expect, it } from 'vitest';
import { coreQuranText } from '../quran/quranText';
import { describeWordRules } from './wordRules';

function describeWord(ref, wordIndex, reading?) {
  const ayahText = coreQuranText.getAyahText(ref);
  return describeWordRules({ ref, ayahText, wordIndex, language: 'en', reading });
}

it('names the cause and both words of a cross-word rule', () => {
  expect(describeWord('113:2', 0)).toEqual([
    {
      topicId: 'ikhfa-haqiqi',
      words: [0, 1],
      explanation: expect.stringContaining('noon sakinah comes before sheen (ش)'),
    },
  ]);
});

it('drops the cross-word rule when the reader stops', () => {
  expect(describeWord('113:2', 0, 'stop')).toEqual([]);
});

it('stops on the last word of the ayah', () => {
  expect(describeWord('112:1', 3).map(({ topicId }) => topicId)).toEqual(['qalqalah']);
});

it('lists a repeated rule once', () => {
  expect(describeWord('79:4', 0).filter(({ topicId }) => topicId === 'madd-tabii')).toHaveLength(1);
});
