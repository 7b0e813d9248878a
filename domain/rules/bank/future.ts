import type { RuleTemplateQuestion } from './types';

export const FUTURE_QUESTIONS: readonly RuleTemplateQuestion[] = [
  {
    id: 'wanting-children',
    topic: 'future',
    title: { en: 'Having children', ja: '子どもについて' },
    prompt: {
      en: 'How do you feel about having children, or more children?',
      ja: 'これから子どもを持つことについて、どう考えていますか？',
    },
    rationale: {
      en: 'Few hopes shape a life more, and they are easily assumed instead of asked.',
      ja: '人生を大きく左右するのに、聞かずに思い込みやすいことです。',
    },
    kind: 'choice',
    options: [
      {
        id: 'hoping',
        label: { en: 'We hope to', ja: '望んでいる' },
        clause: {
          en: 'We hope to welcome a child, and we decide on the timing together. Neither of us blames the other if it does not happen.',
          ja: '双方は子どもを迎えることを望み、その時期は話し合って決める。かなわなかった場合も、互いを責めない。',
        },
      },
      {
        id: 'open',
        label: { en: 'We are happy either way', ja: 'どちらでも受け入れる' },
        clause: {
          en: 'We would welcome a child, and we are equally content if none comes.',
          ja: '子どもを迎えることになれば歓迎し、そうならない場合も、その暮らしを等しく大切にする。',
        },
      },
      {
        id: 'not-planning',
        label: { en: "We don't plan to", ja: '予定はない' },
        clause: {
          en: 'We do not plan to add a child to our family. If either of us comes to feel differently, we say so.',
          ja: '新たに子どもを迎える予定は持たない。気持ちが変わったときは、率直に相手に伝える。',
        },
      },
      {
        id: 'undecided',
        label: { en: "We haven't decided", ja: 'まだ決めていない' },
        clause: {
          en: 'We have not decided about having a child, and we talk about it at least once a year without pressing each other.',
          ja: '子どもを迎えるかどうかは未定とし、互いに答えを急がせず、年に一度は話し合う。',
        },
      },
    ],
  },
  {
    id: 'fertility-and-adoption',
    topic: 'future',
    title: { en: 'Fertility care and adoption', ja: '不妊治療と養子縁組' },
    prompt: {
      en: 'Would you consider fertility care, adoption or fostering?',
      ja: '不妊治療や養子縁組、里親について、どう考えますか？',
    },
    rationale: {
      en: 'Limits of time, money and strength are easier to set before you begin.',
      ja: '時間やお金、心身の負担の限度は、始める前のほうが決めやすいものです。',
    },
    kind: 'text',
    example: {
      en: 'We begin fertility care only if we both want it, and review it every six months. Either of us may ask to stop. We are open to learning about adoption.',
      ja: '不妊治療は双方が望む場合に限って始め、半年ごとに続けるかを話し合う。どちらも中止を申し出ることができる。養子縁組も選択肢として検討する。',
    },
  },
  {
    id: 'parental-leave',
    topic: 'future',
    requiresChildren: true,
    title: { en: 'Parental leave', ja: '育児休業' },
    prompt: { en: 'Who takes parental leave?', ja: '育児休業は、だれが取りますか？' },
    rationale: {
      en: 'The first months tend to set the pattern for years of parenting.',
      ja: '最初の数か月の分担が、その後の育児の形になりがちです。',
    },
    kind: 'choice',
    options: [
      {
        id: 'together',
        label: { en: 'Both, at the same time', ja: 'ふたりで同じ時期に' },
        clause: {
          en: 'We both take parental leave at the same time, as far as our work allows.',
          ja: '育児休業は、仕事の事情が許す限り、双方が同じ時期に取得する。',
        },
      },
      {
        id: 'alternate',
        label: { en: 'Both, one after the other', ja: 'ふたりで順番に' },
        clause: {
          en: 'We take parental leave in turn, and plan both returns to work together.',
          ja: '育児休業は双方が交代で取得し、それぞれの復職の時期は話し合って決める。',
        },
      },
      {
        id: 'one-member',
        namesMember: true,
        label: { en: 'Mainly {member}', ja: '主に{member}' },
        clause: {
          en: '{member} takes most of the parental leave, and {other} arranges work so as to share in daily care.',
          ja: '育児休業は主に{member}が取得し、{other}は、日々の育児を分担できるよう働き方を調整する。',
        },
      },
    ],
  },
  {
    id: 'education',
    topic: 'future',
    requiresChildren: true,
    title: { en: 'Education', ja: '子どもの教育' },
    prompt: {
      en: "What matters to you in a child's education?",
      ja: '子どもの教育で、何を大切にしますか？',
    },
    rationale: {
      en: 'Each of you probably takes your own schooling as normal.',
      ja: 'だれでも、自分が受けた教育を「ふつう」だと思いがちです。',
    },
    kind: 'text',
    example: {
      en: "We choose schools and lessons together, giving weight to our child's wishes, and we save ¥20,000 a month for education.",
      ja: '進学先や習い事は、子どもの希望を尊重し、話し合って決める。教育費として毎月2万円を積み立てる。',
    },
  },
  {
    id: 'careers',
    topic: 'future',
    title: { en: 'Careers and transfers', ja: '転職と転勤' },
    prompt: {
      en: 'What if a job asks one of you to move?',
      ja: 'どちらかに転勤や転職の話が出たら、どうしますか？',
    },
    rationale: {
      en: 'Offers come with short deadlines, which is a bad time to discover your priorities.',
      ja: '返事の期限は短いもの。そのときになって考え始めるのは大変です。',
    },
    kind: 'choice',
    options: [
      {
        id: 'move-together',
        label: { en: 'We stay together', ja: '一緒に住むことを優先する' },
        clause: {
          en: 'Living together comes first. We accept a move for work only if both of us are willing to go.',
          ja: '同居を優先し、転居を伴う転勤や転職は、双方が転居に同意した場合に受け入れる。',
        },
      },
      {
        id: 'live-apart',
        label: { en: 'We can live apart for a while', ja: '期間を決めて離れて暮らす' },
        clause: {
          en: 'We support both careers, even if that means living apart for a period that we agree on beforehand.',
          ja: '双方の仕事を尊重し、必要なときは、あらかじめ期間を決めて別々に暮らす。',
        },
      },
      {
        id: 'case-by-case',
        label: { en: 'We decide each time', ja: 'そのつど話し合う' },
        clause: {
          en: 'Before either of us accepts a transfer, changes jobs or stops working, we talk it over, giving both careers equal weight.',
          ja: '転勤、転職または退職を決める前に、双方の仕事を等しく尊重して話し合う。',
        },
      },
    ],
  },
  {
    id: 'where-to-live',
    topic: 'future',
    title: { en: 'Where we live', ja: '住む場所' },
    prompt: {
      en: 'Where, and in what kind of home, do you want to live?',
      ja: 'どこで、どんな家に住みたいですか？',
    },
    rationale: {
      en: 'It decides your commutes, your costs and how near you are to family.',
      ja: '通勤、住居費、実家との距離が、これで決まります。',
    },
    kind: 'text',
    example: {
      en: 'For the next five years we rent within 45 minutes of both workplaces. After that we talk about whether to buy.',
      ja: '今後5年間は、双方の職場から45分以内の賃貸住宅に住む。その後、住宅を購入するかを話し合う。',
    },
  },
  {
    id: 'surname',
    topic: 'future',
    coupleKinds: ['engaged'],
    title: { en: 'Surname', ja: '結婚後の姓' },
    prompt: { en: 'Which surname will you use?', ja: '結婚後の姓は、どうしますか？' },
    rationale: {
      en: 'A name is part of who you are, and changing it takes real effort.',
      ja: '姓はその人の一部です。変える側には手続きの負担もかかります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'one-member',
        namesMember: true,
        label: { en: "{member}'s surname", ja: '{member}の姓にする' },
        clause: {
          en: "We take {member}'s surname, and we share the work and cost of changing {other}'s.",
          ja: '婚姻後は{member}の姓を称する。{other}の改姓に伴う手続きと費用は、双方で分担する。',
        },
      },
      {
        id: 'one-member-with-alias',
        namesMember: true,
        label: {
          en: "{member}'s, and {other} keeps theirs at work",
          ja: '{member}の姓にし、{other}は旧姓も使う',
        },
        clause: {
          en: "We register {member}'s surname, and {other} goes on using their present surname at work and wherever else they wish.",
          ja: '婚姻後は{member}の姓を称し、{other}は、仕事その他の希望する場面で旧姓を使用する。',
        },
      },
      {
        id: 'keep-both',
        label: {
          en: 'We each keep our own, where the law allows',
          ja: '法律上可能なら、別々の姓にする',
        },
        clause: {
          en: 'We each keep our own surname where the law allows it. Where it does not, we decide together before we marry.',
          ja: '法律上可能な場合は、各自が現在の姓を維持する。できない場合は、婚姻の届出の前に話し合って決める。',
        },
      },
    ],
  },
  {
    id: 'care-of-parents',
    topic: 'future',
    title: { en: 'Care of our parents', ja: '親の介護' },
    prompt: {
      en: 'What will you do when a parent needs care?',
      ja: '親に介護が必要になったら、どうしますか？',
    },
    rationale: {
      en: 'It often begins suddenly, and lands on one person unless you have talked.',
      ja: '介護は突然始まり、話し合っていないと片方に偏りがちです。',
    },
    kind: 'text',
    example: {
      en: 'Each of us takes the lead for our own parents and makes use of care services. A parent moves in, or receives household money, only if we both agree.',
      ja: '親の介護は実子である側が中心となり、介護サービスを活用する。同居や家計からの援助は、双方が合意した場合に限る。',
    },
  },
  {
    id: 'family-and-religion',
    topic: 'future',
    title: { en: 'Family visits and religion', ja: '親族づきあいと信仰' },
    prompt: {
      en: 'How will you handle family visits, customs and religion?',
      ja: '帰省や親族づきあい、信仰については、どうしますか？',
    },
    rationale: {
      en: 'Two families bring two sets of unspoken expectations.',
      ja: 'ふたつの家には、それぞれの「当たり前」があります。',
    },
    kind: 'text',
    example: {
      en: 'We alternate New Year visits between our families, and either of us may stay home. Neither of us presses the other to join or leave a religion.',
      ja: '年末年始は1年ごとに交互の実家を訪ね、同行は強制しない。信仰は互いに尊重し、入信や脱退を求めない。',
    },
  },
  {
    id: 'medical-wishes',
    topic: 'future',
    title: { en: 'Medical wishes', ja: '医療についての希望' },
    prompt: {
      en: 'What should the other do if you are seriously ill?',
      ja: '重い病気やけがのとき、相手にどうしてほしいですか？',
    },
    rationale: {
      en: 'If you cannot speak for yourself, your partner will want to know your wishes.',
      ja: '自分で意思を伝えられなくなったとき、相手の支えになります。',
    },
    kind: 'text',
    example: {
      en: "We name each other as emergency contacts and hear doctors' explanations together. Each of us writes down our wishes on life support, and the other passes them on.",
      ja: '互いを緊急連絡先とし、医師の説明には同席する。延命治療についての希望は各自が書面に残し、相手はそれを医師に伝える。',
    },
  },
  {
    id: 'legal-protection',
    topic: 'future',
    coupleKinds: ['unmarried'],
    title: { en: 'Wills and partnership certificate', ja: '遺言とパートナーシップ証明' },
    prompt: {
      en: 'How will you protect each other if something happens?',
      ja: 'もしものときに備えて、お互いをどう守りますか？',
    },
    rationale: {
      en: 'Unmarried partners usually do not inherit, and may not be treated as family.',
      ja: '法律婚でない場合、原則として相続権がなく、家族として扱われないこともあります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'wills-and-certificate',
        label: { en: 'Wills and a certificate', ja: '遺言と証明の両方' },
        clause: {
          en: 'We each make a will that provides for the other, and we apply for a partnership certificate where one is offered.',
          ja: '各自が相手に配慮した遺言を作成し、利用できる場合は、パートナーシップ証明を申請する。',
        },
      },
      {
        id: 'wills',
        label: { en: 'Wills', ja: '遺言を作る' },
        clause: {
          en: 'We each make a will that provides for the other, and we tell each other where it is kept.',
          ja: '各自が相手に配慮した遺言を作成し、その保管場所を互いに伝える。',
        },
      },
      {
        id: 'certificate',
        label: { en: 'A partnership certificate', ja: 'パートナーシップ証明を受ける' },
        clause: {
          en: 'We apply for a partnership certificate where one is offered.',
          ja: '居住する自治体で利用できる場合は、パートナーシップ証明を申請する。',
        },
      },
      {
        id: 'decide-later',
        label: { en: 'We will look into it within a year', ja: '1年以内に調べて決める' },
        clause: {
          en: 'Within a year we find out about wills and partnership certificates, and decide together which we need.',
          ja: '遺言とパートナーシップ証明について1年以内に調べ、必要なものを話し合って決める。',
        },
      },
    ],
  },
  {
    id: 'review-interval',
    topic: 'future',
    title: { en: 'Reviewing these rules', ja: 'ルールの見直し' },
    prompt: {
      en: 'How often will you look at these rules again?',
      ja: 'このルールは、どのくらいの頻度で見直しますか？',
    },
    rationale: {
      en: 'With a date set, asking for a change does not sound like a complaint.',
      ja: '時期が決まっていれば、「変えたい」と切り出しやすくなります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'quarterly',
        label: { en: 'Every three months', ja: '3か月ごと' },
        clause: {
          en: 'We review these rules together every three months, and whenever either of us asks.',
          ja: 'この取り決めは3か月ごとに見直す。どちらかが求めたときも同様とする。',
        },
      },
      {
        id: 'twice-yearly',
        label: { en: 'Every six months', ja: '半年ごと' },
        clause: {
          en: 'We review these rules together every six months, and whenever either of us asks.',
          ja: 'この取り決めは半年ごとに見直す。どちらかが求めたときも同様とする。',
        },
      },
      {
        id: 'yearly',
        label: { en: 'Once a year', ja: '1年ごと' },
        clause: {
          en: 'We review these rules together once a year, and whenever either of us asks.',
          ja: 'この取り決めは1年ごとに見直す。どちらかが求めたときも同様とする。',
        },
      },
      {
        id: 'on-change',
        label: { en: 'When life changes', ja: '暮らしが変わったとき' },
        clause: {
          en: 'We review these rules together when our home, work or family changes, and whenever either of us asks.',
          ja: 'この取り決めは、住まい、仕事または家族の状況が変わったときに見直す。どちらかが求めたときも同様とする。',
        },
      },
    ],
  },
];
