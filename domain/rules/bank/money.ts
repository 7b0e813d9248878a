import type { RuleTemplateQuestion } from './types';

export const MONEY_QUESTIONS: readonly RuleTemplateQuestion[] = [
  {
    id: 'accounts',
    topic: 'money',
    title: { en: 'Bank accounts', ja: '口座の持ち方' },
    prompt: { en: 'How will you hold your money?', ja: 'お金は、どのような口座で管理しますか？' },
    rationale: {
      en: 'Knowing what is shared and what is your own prevents most everyday money quarrels.',
      ja: '共有のお金と自分のお金の境目がわかると、日々のすれ違いが減ります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'joint',
        label: { en: 'Everything in a shared account', ja: 'すべて共通の口座にまとめる' },
        clause: {
          en: 'We pay all of our income into an account that we use for the household, and each of us may see its records at any time.',
          ja: '双方の収入はすべて家計用の口座に入れ、その入出金は、どちらもいつでも確認できるものとする。',
        },
      },
      {
        id: 'joint-and-separate',
        label: { en: 'A shared account, plus our own', ja: '共通の口座と、それぞれの口座を持つ' },
        clause: {
          en: 'We keep one account for household costs, and each of us also keeps a personal account.',
          ja: '家計用の口座をひとつ設け、これとは別に、各自が個人の口座を持つ。',
        },
      },
      {
        id: 'separate',
        label: { en: 'Separate accounts only', ja: 'それぞれの口座だけにする' },
        clause: {
          en: 'Each of us keeps separate accounts, and we settle shared costs once a month.',
          ja: '口座は各自が別々に管理し、共通の支出は月に一度精算する。',
        },
      },
    ],
  },
  {
    id: 'living-costs',
    topic: 'money',
    title: { en: 'Living costs', ja: '生活費の分担' },
    prompt: { en: 'How will you split living costs?', ja: '生活費は、どう分担しますか？' },
    rationale: {
      en: 'An equal amount and an equal burden are different things when incomes differ.',
      ja: '収入に差があると、同じ金額でも負担の重さは変わります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'equal',
        label: { en: 'Half each', ja: '半分ずつ' },
        clause: {
          en: 'We each pay half of our living costs, and we revisit the split if either income changes substantially.',
          ja: '生活費は双方が半分ずつ負担する。どちらかの収入が大きく変わったときは、割合を見直す。',
        },
      },
      {
        id: 'by-income',
        label: { en: 'In proportion to income', ja: '収入に応じた割合で' },
        clause: {
          en: 'We share our living costs in proportion to our take-home incomes.',
          ja: '生活費は、双方の手取り収入に応じた割合で負担する。',
        },
      },
      {
        id: 'by-category',
        label: { en: 'Each pays for certain things', ja: '費目ごとに担当を決める' },
        clause: {
          en: 'We each take responsibility for agreed kinds of expense, and once a year we check that the totals are fair.',
          ja: '生活費は費目ごとに担当を決めて負担し、年に一度、偏りがないかを確認する。',
        },
      },
      {
        id: 'one-member',
        namesMember: true,
        label: { en: 'Mainly {member}', ja: '主に{member}' },
        clause: {
          en: '{member} pays most of our living costs, and we value what {other} contributes in other ways equally.',
          ja: '生活費は主に{member}が負担する。{other}の金銭以外の貢献も、これと等しく尊重する。',
        },
      },
    ],
  },
  {
    id: 'budget-keeper',
    topic: 'money',
    title: { en: 'Keeping the budget', ja: '家計の管理' },
    prompt: { en: 'Who keeps track of the budget?', ja: '家計は、だれが管理しますか？' },
    rationale: {
      en: 'Bills get paid when someone is in charge, and trust lasts when both can look.',
      ja: '担当が決まっていて、どちらも中身を見られる状態だと安心です。',
    },
    kind: 'choice',
    options: [
      {
        id: 'together',
        label: { en: 'Both of us', ja: 'ふたりで' },
        clause: {
          en: 'We keep the household budget together and go through it once a month.',
          ja: '家計は双方が共同で管理し、月に一度、収支を確認する。',
        },
      },
      {
        id: 'one-member',
        namesMember: true,
        label: { en: '{member}', ja: '{member}' },
        clause: {
          en: '{member} keeps the household budget, and {other} may see all of its records at any time.',
          ja: '家計は{member}が管理し、{other}は、その記録をいつでも確認できるものとする。',
        },
      },
      {
        id: 'alternate',
        label: { en: 'We take turns each year', ja: '1年ごとに交代する' },
        clause: {
          en: 'We take turns keeping the household budget, handing over the records once a year.',
          ja: '家計は1年ごとに交代で管理し、交代のときに記録を引き継ぐ。',
        },
      },
    ],
  },
  {
    id: 'personal-allowance',
    topic: 'money',
    title: { en: 'Personal spending money', ja: 'お小遣い' },
    prompt: {
      en: 'How much can each of you spend freely?',
      ja: '自由に使えるお金は、どう決めますか？',
    },
    rationale: {
      en: 'A little money that needs no explanation gives each of you room to breathe.',
      ja: '説明のいらないお金が少しあると、お互いに気が楽になります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'same-amount',
        label: { en: 'The same amount each month', ja: '毎月、同じ金額' },
        clause: {
          en: 'We each have the same agreed amount every month, to spend without giving reasons.',
          ja: '毎月、話し合って決めた同じ金額を各自の小遣いとし、その使い道は問わない。',
        },
      },
      {
        id: 'income-share',
        label: { en: 'The same share of our own income', ja: 'それぞれの収入の同じ割合' },
        clause: {
          en: 'We each keep the same agreed share of our own income, to spend without giving reasons.',
          ja: '各自の収入のうち、話し合って決めた同じ割合を小遣いとし、その使い道は問わない。',
        },
      },
      {
        id: 'remainder',
        label: { en: 'Whatever is left after shared costs', ja: '生活費と貯蓄を除いた残り' },
        clause: {
          en: 'After paying our share of living costs and savings, each of us may spend the rest of our income freely.',
          ja: '生活費と貯蓄の分担額を除いた収入は、各自が自由に使えるものとする。',
        },
      },
    ],
  },
  {
    id: 'large-purchases',
    topic: 'money',
    title: { en: 'Large purchases', ja: '大きな買い物' },
    prompt: {
      en: 'From what amount do you talk before buying?',
      ja: 'いくら以上の買い物は、先に相談しますか？',
    },
    rationale: {
      en: '"Expensive" means something different to everyone, so a number helps.',
      ja: '「高い」の感覚は人それぞれ。金額で決めておくと迷いません。',
    },
    kind: 'choice',
    options: [
      {
        id: 'from-10000-yen',
        label: { en: '¥10,000 or more', ja: '1万円以上' },
        clause: {
          en: 'We talk first before spending ¥10,000 or more of household money on one purchase.',
          ja: '家計から1件1万円以上の支出をするときは、事前に相談する。',
        },
      },
      {
        id: 'from-30000-yen',
        label: { en: '¥30,000 or more', ja: '3万円以上' },
        clause: {
          en: 'We talk first before spending ¥30,000 or more of household money on one purchase.',
          ja: '家計から1件3万円以上の支出をするときは、事前に相談する。',
        },
      },
      {
        id: 'from-100000-yen',
        label: { en: '¥100,000 or more', ja: '10万円以上' },
        clause: {
          en: 'We talk first before spending ¥100,000 or more of household money on one purchase.',
          ja: '家計から1件10万円以上の支出をするときは、事前に相談する。',
        },
      },
      {
        id: 'credit-only',
        label: { en: 'Only for loans and installments', ja: 'ローンや分割払いのときだけ' },
        clause: {
          en: 'We set no fixed amount, but we talk first before any purchase that needs a loan or installments.',
          ja: '金額の基準は設けない。ただし、ローンや分割払いを伴う買い物は、事前に相談する。',
        },
      },
    ],
  },
  {
    id: 'savings-goal',
    topic: 'money',
    title: { en: 'Savings goal', ja: '貯蓄の目標' },
    prompt: {
      en: 'What are you saving for, and how much?',
      ja: '何のために、どのくらい貯めますか？',
    },
    rationale: {
      en: 'A shared purpose makes it easier to hold back on spending.',
      ja: '目的がそろっていると、節約も続けやすくなります。',
    },
    kind: 'text',
    example: {
      en: 'We save ¥50,000 a month until we have six months of living costs, and after that we save toward a home.',
      ja: '生活費の6か月分に達するまで毎月5万円を貯蓄し、その後は住宅資金として積み立てる。',
    },
  },
  {
    id: 'prior-assets',
    topic: 'money',
    title: { en: 'Assets from before', ja: '以前からの財産' },
    prompt: {
      en: 'What happens to what each of you already owned?',
      ja: '一緒になる前からの財産は、どう扱いますか？',
    },
    rationale: {
      en: 'Years later it is hard to tell who brought what.',
      ja: '年月がたつと、どちらの財産だったのかがわかりにくくなります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'separate',
        label: { en: 'They stay our own', ja: 'それぞれのものにする' },
        clause: {
          en: "What each of us owned before our life together began remains that person's own, along with any income from it or rise in its value.",
          ja: '共同生活を始める前から各自が有する財産は、そこから生じる収益や値上がり分を含め、各自の固有の財産とする。',
        },
      },
      {
        id: 'growth-shared',
        label: { en: 'Our own, but we share the growth', ja: '元の財産は各自、増えた分は共有' },
        clause: {
          en: "What each of us owned before our life together began remains that person's own, and we share equally any later income from it or rise in its value.",
          ja: '共同生活を始める前から各自が有する財産は各自の固有の財産とし、その後の収益や値上がり分は、等しい割合で共有する。',
        },
      },
      {
        id: 'shared',
        label: { en: 'They become ours', ja: 'ふたりのものにする' },
        clause: {
          en: 'We own in equal shares what each of us owned before our life together began.',
          ja: '共同生活を始める前から各自が有する財産は、等しい割合で共有する。',
        },
      },
    ],
  },
  {
    id: 'later-earnings',
    topic: 'money',
    title: { en: 'What we earn from now on', ja: 'これからの収入' },
    prompt: {
      en: 'Who owns what you earn while together?',
      ja: '一緒に暮らす間に得た収入は、だれのものですか？',
    },
    rationale: {
      en: 'This matters most if one of you earns less in order to look after the home.',
      ja: 'どちらかが家庭のために仕事を減らすとき、特に大切になります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'shared',
        label: { en: 'It is all ours', ja: 'すべてふたりのもの' },
        clause: {
          en: "We own in equal shares what either of us earns during our life together, whoever's name it is in.",
          ja: '共同生活の間に得た収入は、名義にかかわらず、等しい割合で共有する。',
        },
      },
      {
        id: 'contributions-shared',
        label: { en: 'Only what we pay in is ours', ja: '家計に入れた分だけふたりのもの' },
        clause: {
          en: 'We own in equal shares what we pay into the household and our joint savings. Other earnings belong to the person who earned them.',
          ja: '家計と共同の貯蓄に入れた金銭は等しい割合で共有し、それ以外の収入は、得た本人の財産とする。',
        },
      },
      {
        id: 'separate',
        label: { en: 'It belongs to whoever earned it', ja: '得た本人のもの' },
        clause: {
          en: 'What each of us earns belongs to that person, after paying their share of our living costs.',
          ja: '各自の収入は、生活費の分担額を除き、得た本人の財産とする。',
        },
      },
    ],
  },
  {
    id: 'gifts-and-inheritance',
    topic: 'money',
    title: { en: 'Gifts and inheritance', ja: '贈与と相続' },
    prompt: {
      en: 'What happens to gifts and inheritances?',
      ja: '贈与や相続で受け取った財産は、どう扱いますか？',
    },
    rationale: {
      en: 'Family money comes with feelings, and is easier to discuss before it arrives.',
      ja: '実家のお金には気持ちがからみます。受け取る前のほうが話しやすいものです。',
    },
    kind: 'choice',
    options: [
      {
        id: 'recipient',
        label: { en: 'They belong to whoever receives them', ja: '受け取った本人のもの' },
        clause: {
          en: 'A gift or inheritance belongs to the person who receives it. We own equally any gift made to us both.',
          ja: '贈与や相続で得た財産は、受け取った本人の固有の財産とする。双方に宛てた贈与は、等しい割合で共有する。',
        },
      },
      {
        id: 'recorded-contribution',
        label: {
          en: 'Our own, and recorded if used for us both',
          ja: '本人のものとし、ふたりのために使ったら記録する',
        },
        clause: {
          en: "A gift or inheritance belongs to the person who receives it. If it goes toward shared property, we record the amount as that person's contribution.",
          ja: '贈与や相続で得た財産は、受け取った本人の固有の財産とする。共有の財産のために使ったときは、その額を本人の負担分として記録する。',
        },
      },
      {
        id: 'shared',
        label: { en: 'They become ours', ja: 'ふたりのものにする' },
        clause: {
          en: 'We share gifts and inheritances equally, unless the giver asked otherwise.',
          ja: '贈与や相続で得た財産は、贈り主が別の意思を示した場合を除き、等しい割合で共有する。',
        },
      },
    ],
  },
  {
    id: 'debts',
    topic: 'money',
    title: { en: 'Debts and guarantees', ja: '借入れと保証' },
    prompt: {
      en: 'How will you handle debts and guarantees?',
      ja: '借入れや保証人になることについて、どう決めますか？',
    },
    rationale: {
      en: "One person's loan can change the plans of both.",
      ja: 'ひとりの借入れでも、ふたりの将来設計に影響します。',
    },
    kind: 'text',
    example: {
      en: 'Each of us repays our own earlier debts, including student loans. Neither of us borrows money or acts as a guarantor without talking to the other first.',
      ja: '奨学金を含め、以前からの借入れは各自が返済する。新たに借入れをし、または保証人になるときは、事前に相談する。',
    },
  },
  {
    id: 'home-and-business-shares',
    topic: 'money',
    title: { en: 'Shares in a home or business', ja: '住宅や事業の持分' },
    prompt: {
      en: 'Who owns how much of a home or a business?',
      ja: '住宅や事業の持分は、どう決めますか？',
    },
    rationale: {
      en: 'These are usually the largest assets, and the hardest to divide.',
      ja: '金額が大きく、あとから分けるのがいちばん難しい財産です。',
    },
    kind: 'text',
    example: {
      en: 'If we buy a home, we register our shares in proportion to what each of us pays. A business belongs to the person who runs it.',
      ja: '住宅を購入するときは、各自の負担額に応じた持分で登記する。事業用の財産は、その事業を営む本人のものとする。',
    },
  },
  {
    id: 'financial-disclosure',
    topic: 'money',
    title: { en: 'Sharing our finances', ja: 'お金の状況の共有' },
    prompt: {
      en: 'How often do you show each other your finances?',
      ja: '収入や貯蓄の状況は、どのくらいの頻度で共有しますか？',
    },
    rationale: {
      en: 'With a regular date, nobody has to ask or feel checked on.',
      ja: '時期を決めておけば、聞く側も聞かれる側も身構えずにすみます。',
    },
    kind: 'choice',
    options: [
      {
        id: 'monthly',
        label: { en: 'Every month', ja: '毎月' },
        clause: {
          en: 'Every month we tell each other our income, savings and debts.',
          ja: '収入、貯蓄および借入れの状況は、毎月、互いに開示する。',
        },
      },
      {
        id: 'twice-yearly',
        label: { en: 'Every six months', ja: '半年に一度' },
        clause: {
          en: 'Every six months we tell each other our income, savings and debts.',
          ja: '収入、貯蓄および借入れの状況は、半年に一度、互いに開示する。',
        },
      },
      {
        id: 'yearly',
        label: { en: 'Once a year', ja: '年に一度' },
        clause: {
          en: 'Once a year we tell each other our income, savings and debts.',
          ja: '収入、貯蓄および借入れの状況は、年に一度、互いに開示する。',
        },
      },
      {
        id: 'on-change',
        label: { en: 'When something big changes', ja: '大きな変化があったとき' },
        clause: {
          en: 'We tell each other promptly when our income, savings or debts change substantially.',
          ja: '収入、貯蓄または借入れに大きな変化があったときは、速やかに相手に伝える。',
        },
      },
    ],
  },
];
