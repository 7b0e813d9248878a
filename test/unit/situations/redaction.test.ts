import { redactText } from '@/domain/situations/redaction';

test.each([
  ['Ann', 'ANN and ann', '[name] and [name]'],
  ['Ann', 'Ａｎｎ likes tea', '[name] likes tea'],
  ['Ann', "Ann's mother, Ann’s cat, Anns dog", "[name]'s mother, [name]’s cat, [name]s dog"],
  ['Ann Lee', 'Ann Lee, Ann and Ms Lee', '[name], [name] and Ms [name]'],
  ['Mary-Jane', 'Jane was late', '[name] was late'],
  ['José', 'jose and JOSÉ', '[name] and [name]'],
  ['Ken', 'KenとKenくんとkenchan', '[name]と[name]くんと[name]chan'],
  ['Ken❤️', 'Ken cooks', '[name] cooks'],
  ['a.*(', 'meet a.*( today', 'meet [name] today'],
  ['花子', '花子ちゃんと花子さん', '[name]ちゃんと[name]さん'],
  ['山田 花子', '山田さんと山田花子', '[name]さんと[name]'],
  ['山田花子', '花子と山田家', '[name]と[name]家'],
  ['長谷川愛', '愛ちゃんが怒った', '[name]ちゃんが怒った'],
  ['佐々木翔', '翔と喧嘩した', '[name]と喧嘩した'],
  ['ヤマダハナコ', 'はなこが怒った', '[name]が怒った'],
  ['はなちゃん', 'はなが怒った', '[name]が怒った'],
  ['ハナコ', 'はなこが来た。ﾊﾅｺも', '[name]が来た。[name]も'],
  ['ゆい', 'ユイとゆいの話', '[name]と[name]の話'],
  ['ゆう', 'ゆうと映画に行った', '[name]と映画に行った'],
  ['愛', '昨日愛と愛知に行った', '昨日[name]と愛知に行った'],
  ['けん', 'けんとけんかした', '[name]とけんかした'],
  ['Ann', 'Mail ann.lee+x@example.co.jp.', 'Mail [email].'],
  ['Ann', '連絡先はｂｏｂ＠ｅｘａｍｐｌｅ．ｃｏｍです', '連絡先は[email]です'],
])('for the name %j, %j becomes %j', (name, text, expected) => {
  expect(redactText(text, [name])).toBe(expected);
});

test.each([
  ['Ann', 'our anniversary in Cannes'],
  ['Al', 'a small salad'],
  ['Ann B', 'plan B'],
  ['愛', '愛知で恋愛の映画を見た'],
  ['林花子', '子どもと花火を見た'],
  ['アイ', 'アイスを食べた'],
])('for the name %j, %j stays whole', (name, text) => {
  expect(redactText(text, [name])).toBe(text);
});
