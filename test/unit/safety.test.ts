import { hasSafetyConcern } from '@/domain/safety/concern';

test.each([
  'he hit me',
  'He hurt me last night',
  'I am afraid of Ken',
  'I hit my fiancé',
  'he made me have sex',
  '健太が怖い',
  '夫にけられた',
  '夫に首をつかまれた',
  'HE  HIT\nME',
  'ｈｅ ｈｉｔ ｍｅ',
  'I slapped her',
  'She threw a plate at me',
  'I’m scared of my husband',
  'He threatened to take the kids',
  'he won’t let me see my friends',
  'She tracks my phone',
  'He forced me to have sex',
  'I want to die',
  'she said she would kill herself',
  '夫に殴られた',
  '妻に叩かれました',
  '首をしめられた',
  '物を投げられた',
  '彼氏のことがとても怖い',
  '殺すと言われた',
  '生活費を渡してくれない',
  '無理やりされた',
  'スマホを監視されている',
  'これはＤＶでしょうか',
  'もう死にたい',
])('%j is a concern', (text) => {
  expect(hasSafetyConcern([text])).toBe(true);
});

test.each([
  'We argued about the dishes',
  "I'm afraid I forgot our anniversary",
  'She likes grapes and therapy podcasts',
  "I don't want to live in Osaka",
  'a hit musical',
  "I hurt my wife's feelings",
  '最近避けられている',
  '洗い物のことでけんかした',
  'DVDを見るのが好き',
  '怖い映画が好き',
  '無理のない予算で',
])('%j is not a concern', (text) => {
  expect(hasSafetyConcern([text])).toBe(false);
});
