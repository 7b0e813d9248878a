import { normalizeInput } from '../shared/text';

const PERSON =
  '(me|us|him|her|them|(my|our|the) (partner|spouse|fiancee?|ex|wife|husband|boyfriend|girlfriend|kids?|child|children|son|daughter|baby|face|head|arm|wrist|neck|throat|hair))';

const ENGLISH_PATTERNS = [
  // Violence, by either partner
  `(hit(s|ting)?|slap(s|ped|ping)?|punch(es|ed|ing)?|kick(s|ed|ing)?|chok(e|es|ed|ing)|strangl(e|es|ed|ing)|shov(e|es|ed|ing)|push(es|ed)|grab(s|bed)|beat(s|ing)?|struck|smacked|hurt(s|ing)?(?! my (partner|wife|husband)'s feelings)|dragged|pinned|attacked|spat (at|on)) ${PERSON}`,
  '(was|got|been|get|being) (hit|slapped|punched|kicked|choked|strangled|shoved|beaten)',
  `(threw|throws|throwing|thrown) .{1,30} at ${PERSON}`,
  'violen(t|ce)|abus(e|es|ed|ive|ing)|assault(s|ed)?|bruises?|bruised|black eye|got physical',
  '(pulled|held|pointed|grabbed|waved) a (knife|gun)|pulled my hair',
  // Threats and fear
  `threat(s|en|ens|ened|ening)?|kill ${PERSON}`,
  `(afraid|scared|frightened|terrified) (of (${PERSON}|what)|for my|to (go home|leave))`,
  "i('?m| am| feel| get| was)( [a-z]+)? (afraid|scared|frightened|terrified) of",
  "(scares|frightens|terrifies) me|fear for my|(not|don'?t|never) (feel )?safe|unsafe",
  // Coercion and control
  'rap(e|es|ed)|ma(de|kes) me have sex|forc(e|es|ed|ing) (me|sex|(him|her|them)sel(f|ves) on)|stalk(s|ed|ing)',
  '(tracks|tracking|monitors|monitoring|controls|controlling) (me|my|all|where|who)',
  "(won'?t|doesn'?t|never) lets? me (leave|go out|see|work|have)|lock(s|ed) me",
  '(takes|took) (all )?my (money|pay|salary|passport)',
  // Self-harm
  'suicid(e|al)|self[- ]?harm(ing)?|overdos(e|ed)|(wants?|wanted) to die|wanna die',
  '(kill|hurt|harm|cut)(s|ed|ing|ting)? (myself|himself|herself|themselves)',
  "end (it all|(my|his|her|their) (own )?life)|better off (dead|without me)|don'?t want to (live|be alive)(?! (in|with|near|there))",
];

const JAPANESE_PATTERNS = [
  // Violence, by either partner
  '殴|なぐ(ら|っ|る|り)|蹴(ら|っ|る|り)|叩(か|い|く|き)|たた(かれ|いて)|ぶたれ|ビンタ|平手|暴力|暴行|虐待',
  '首を?((絞|締|し)め|つか|掴)|[にを]けられ|突き飛ば|つきとば|胸ぐら|髪を(引|つか|掴)|手を(上|あ|挙)げ|投げつけ|(物|もの)を投げ',
  '(包丁|刃物|ナイフ)を(向|突|持ち出|出)|(あざ|痣)(が|に|だらけ)|(?<![a-z])dv(?![a-z])|モラハラ',
  // Threats and fear
  '脅|おどされ|殺(す|さ|して|そ)|ころす|死ね|怒鳴られ|どなられ|身の危険|怯え|おびえ',
  'が.{0,6}(怖|恐|こわ)(い|く|か)|(怖|こわ)くて',
  // Coercion and control
  '無理(やり|矢理)|むりやり|強要|レイプ|監視|監禁|閉じ込め|ストーカー|生活費を?(くれ|渡さ|渡して|もらえ)|(お金|給料|通帳|スマホ|携帯)を取り上げ',
  // Self-harm
  '死にたい|しにたい|消えたい|きえたい|自殺|自傷|リストカット|リスカ|死んでやる|死のう|死んだ(ほう|方)が|生きていたくない',
];

const CONCERN_PATTERN = new RegExp(
  `\\b(${ENGLISH_PATTERNS.join('|')})\\b|${JAPANESE_PATTERNS.join('|')}`,
);

/** Whether any of `texts` points to violence, threats, fear, coercion or self-harm. Errs toward true. */
export function hasSafetyConcern(texts: readonly string[]): boolean {
  return texts.some((text) =>
    CONCERN_PATTERN.test(
      normalizeInput(text).replace(/\s+/g, ' ').replaceAll('’', "'").replaceAll('é', 'e'),
    ),
  );
}
