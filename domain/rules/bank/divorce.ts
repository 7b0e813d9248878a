import type { RuleTemplateQuestion } from './types';

export const DIVORCE_QUESTIONS: readonly RuleTemplateQuestion[] = [
  {
    id: 'talks-first',
    topic: 'divorce',
    title: { en: 'Talking first', ja: 'まず話し合うこと' },
    prompt: {
      en: 'If one of you thinks of separating, what comes first?',
      ja: 'どちらかが別れを考えたとき、まず何をしますか？',
    },
    rationale: {
      en: 'A first step chosen in calm times is easier to take in hard ones.',
      ja: '穏やかなときに決めた手順は、つらいときの助けになります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'talk',
        label: { en: 'We talk, just the two of us', ja: 'ふたりで話し合う' },
        clause: {
          en: 'Before deciding to separate we talk it through in good faith, unless either of us feels unsafe doing so.',
          ja: '別れを決める前に、双方で誠実に話し合う。ただし、どちらかが身の危険や不安を感じる場合は、この限りでない。',
        },
      },
      {
        id: 'counseling',
        label: { en: 'We see a counselor', ja: 'カウンセラーに相談する' },
        clause: {
          en: 'Before deciding to separate we see a counselor together, unless either of us feels unsafe doing so.',
          ja: '別れを決める前に、双方でカウンセリングを受ける。ただし、どちらかが身の危険や不安を感じる場合は、この限りでない。',
        },
      },
      {
        id: 'mediation',
        label: { en: 'We ask a neutral mediator', ja: '中立な第三者に入ってもらう' },
        clause: {
          en: 'If we cannot agree on separating or on its terms, we try mediation before a lawsuit, unless either of us feels unsafe doing so.',
          ja: '別れることやその条件について合意できないときは、訴訟の前に調停などを利用する。ただし、どちらかが身の危険や不安を感じる場合は、この限りでない。',
        },
      },
    ],
  },
  {
    id: 'costs-while-apart',
    topic: 'divorce',
    coupleKinds: ['engaged', 'married'],
    title: { en: 'Costs while living apart', ja: '別居中の生活費' },
    prompt: {
      en: 'If you live apart while married, how are living costs covered?',
      ja: '別居することになったら、生活費はどうしますか？',
    },
    rationale: {
      en: 'Spouses still support each other while apart, and the lower earner feels it first.',
      ja: '別居中も夫婦には支え合う義務があります。先に困るのは収入の少ない側です。',
    },
    kind: 'choice',
    options: [
      {
        id: 'court-guidelines',
        label: { en: "By the courts' guidelines", ja: '裁判所の算定表に沿う' },
        clause: {
          en: "While we are married and living apart, the higher earner pays monthly support based on the family courts' published guidelines.",
          ja: '別居中の婚姻費用は、家庭裁判所が公表する算定表を基準とし、収入の多い側が毎月支払う。',
        },
      },
      {
        id: 'by-income',
        label: { en: 'In proportion to income', ja: '収入に応じて分担する' },
        clause: {
          en: 'While we are married and living apart, we share the reasonable costs of both homes in proportion to our incomes.',
          ja: '別居中は、双方の生活に通常必要な費用を、収入に応じた割合で分担する。',
        },
      },
      {
        id: 'unchanged',
        label: {
          en: 'As before, until we agree otherwise',
          ja: '新たに決めるまで、それまでどおり',
        },
        clause: {
          en: 'While we are married and living apart, each of us goes on paying what we paid before, until we agree on new amounts.',
          ja: '別居中は、新たな分担額を合意するまで、各自が別居前と同じ額を負担する。',
        },
      },
    ],
  },
  {
    id: 'property-division',
    topic: 'divorce',
    title: { en: 'Dividing property', ja: '財産の分け方' },
    prompt: {
      en: 'How would you divide what you built together?',
      ja: 'ふたりで築いた財産は、どう分けますか？',
    },
    rationale: {
      en: 'It is easier to agree on what is fair while neither of you stands to gain.',
      ja: '損得がからまない今のほうが、公平な分け方を考えられます。',
    },
    kind: 'choice',
    options: [
      {
        id: 'equal',
        label: { en: 'Half each', ja: '半分ずつ' },
        clause: {
          en: "If we separate, we divide equally the property that we built together, whoever's name it is in.",
          ja: '別れる場合、共同生活の間に協力して築いた財産は、名義にかかわらず半分ずつ分ける。',
        },
      },
      {
        id: 'by-contribution',
        label: { en: 'By contribution, housework included', ja: '家事や育児も含めた貢献に応じて' },
        clause: {
          en: 'If we separate, we divide the property that we built together according to what each contributed, counting housework and care equally with earnings.',
          ja: '別れる場合、協力して築いた財産は各自の貢献に応じて分ける。家事、育児および介護は、収入と等しく評価する。',
        },
      },
      {
        id: 'by-title',
        label: {
          en: 'Each keeps their own; shared things are halved',
          ja: '各自の名義のものは各自、共有のものは半分ずつ',
        },
        clause: {
          en: 'If we separate, each of us keeps the property held in our own name, and we divide shared property and household savings equally.',
          ja: '別れる場合、各自の名義の財産は各自が保有し、共有の財産と家計の貯蓄は半分ずつ分ける。',
        },
      },
    ],
  },
  {
    id: 'home-and-loan',
    topic: 'divorce',
    title: { en: 'The home and its loan', ja: '住まいと住宅ローン' },
    prompt: { en: 'What would happen to your home?', ja: '住まいは、どうしますか？' },
    rationale: {
      en: 'A loan or a lease goes on after a relationship ends.',
      ja: '関係が終わっても、ローンや賃貸契約は残ります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'sell',
        label: { en: 'We sell it or end the lease', ja: '売却または解約する' },
        clause: {
          en: 'If we separate, we sell our home or end its lease, and divide the proceeds or the remaining costs according to our shares.',
          ja: '別れる場合、住まいは売却または解約し、残った代金や債務は、持分または負担の割合に応じて分ける。',
        },
      },
      {
        id: 'one-member',
        namesMember: true,
        label: { en: '{member} stays', ja: '{member}が住み続ける' },
        clause: {
          en: 'If we separate, {member} may stay in our home, pays {other} for any share in it, and asks the lender or landlord to release {other} from the contract.',
          ja: '別れる場合、{member}は住まいに住み続けることができる。その際は{other}の持分を清算し、{other}を契約上の責任から外すよう金融機関または貸主に求める。',
        },
      },
      {
        id: 'greater-need',
        label: { en: 'Whoever needs it more stays', ja: 'より必要とする側が住み続ける' },
        clause: {
          en: 'If we separate, whichever of us has the greater need may stay in our home, and pays the other fairly for any share in it.',
          ja: '別れる場合、住まいをより必要とする側が住み続けることができ、相手の持分は適正な額で清算する。',
        },
      },
    ],
  },
  {
    id: 'pension-split',
    topic: 'divorce',
    coupleKinds: ['engaged', 'married'],
    title: { en: 'Pensions', ja: '年金分割' },
    prompt: {
      en: 'How would you treat pensions earned during the marriage?',
      ja: '結婚している間の年金は、どう分けますか？',
    },
    rationale: {
      en: 'Years spent on the home can mean a smaller pension decades later.',
      ja: '家庭を支えた期間が、何十年も先の年金額の差になることがあります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'equal',
        label: { en: 'Split them equally', ja: '半分ずつに分ける' },
        clause: {
          en: 'If we divorce, we split equally the pension rights earned during our marriage, as far as the law allows, and we both help with the paperwork.',
          ja: '離婚する場合、婚姻期間中の年金記録は、法律の認める範囲で2分の1ずつに分割し、双方がその手続きに協力する。',
        },
      },
      {
        id: 'after-statement',
        label: { en: 'Decide after seeing the figures', ja: '金額を確認してから決める' },
        clause: {
          en: 'If we divorce, we obtain official statements of our pension rights and agree on a fair split within the legal time limit.',
          ja: '離婚する場合、年金分割のための情報を取り寄せ、法定の期限内に、公平な割合を話し合って決める。',
        },
      },
    ],
  },
  {
    id: 'career-break',
    topic: 'divorce',
    title: { en: 'Making up for a career break', ja: 'キャリア中断への配慮' },
    prompt: {
      en: 'How would you make up for a career that one of you put on hold?',
      ja: '家庭のために仕事を中断した側には、どう報いますか？',
    },
    rationale: {
      en: 'Lost earning power lasts much longer than the break itself.',
      ja: '収入への影響は、中断した期間よりずっと長く続きます。',
    },
    kind: 'text',
    example: {
      en: 'If one of us has given up paid work for the family for a year or more, the other helps with living and training costs for up to two years after we separate.',
      ja: 'どちらかが家庭のために1年以上仕事を離れた場合、相手は、別れた後2年を限度に、生活費と再就職のための費用を援助する。',
    },
  },
  {
    id: 'parenting-wishes',
    topic: 'divorce',
    requiresChildren: true,
    title: { en: 'Parenting after separation', ja: '別れた後の子育て' },
    prompt: {
      en: 'How would you want to raise your children if you separated?',
      ja: '別れた後の子育てについて、どんな希望がありますか？',
    },
    rationale: {
      en: 'You would stop being a couple, but not stop being parents.',
      ja: 'ふたりの関係が変わっても、親であることは変わりません。',
    },
    kind: 'text',
    example: {
      en: "We put our children's interests first and listen to their wishes. We avoid changing their school, and neither of us speaks badly of the other in front of them.",
      ja: '子どもの利益を最優先し、その意向を聞く。できる限り転校を避け、子どもの前で相手を悪く言わない。',
    },
  },
  {
    id: 'child-support',
    topic: 'divorce',
    requiresChildren: true,
    title: { en: 'Child support', ja: '養育費' },
    prompt: { en: 'How would child support be set?', ja: '養育費は、どのように決めますか？' },
    rationale: {
      en: 'Support belongs to the child, and a clear method keeps it coming.',
      ja: '養育費は子どものためのもの。決め方が明確だと、支払いも続きやすくなります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'court-guidelines',
        label: { en: "By the courts' guidelines", ja: '裁判所の算定表に沿う' },
        clause: {
          en: "If we separate, child support follows the family courts' published guidelines and is paid every month.",
          ja: '別れる場合、養育費は家庭裁判所が公表する算定表を基準に定め、毎月支払う。',
        },
      },
      {
        id: 'guidelines-and-extras',
        label: {
          en: 'The guidelines, plus school and medical costs',
          ja: '算定表に、学費や医療費を加える',
        },
        clause: {
          en: "If we separate, child support follows the family courts' published guidelines, and we also share major school and medical costs in proportion to our incomes.",
          ja: '別れる場合、養育費は家庭裁判所が公表する算定表を基準に定める。進学や医療の大きな費用は、これとは別に、収入に応じて分担する。',
        },
      },
      {
        id: 'actual-costs',
        label: { en: 'By actual costs and our incomes', ja: '実際の費用を収入に応じて分担する' },
        clause: {
          en: "If we separate, we share the actual costs of raising our children in proportion to our incomes, paying no less than the family courts' guidelines.",
          ja: '別れる場合、子どもの養育に実際にかかる費用を収入に応じて分担する。その額は、家庭裁判所の算定表の額を下回らないものとする。',
        },
      },
    ],
  },
  {
    id: 'time-with-children',
    topic: 'divorce',
    requiresChildren: true,
    title: { en: 'Time with children', ja: '子どもと過ごす時間' },
    prompt: {
      en: 'How would children spend time with each of you?',
      ja: '子どもは、それぞれとどのように過ごしますか？',
    },
    rationale: {
      en: 'Children cope better when they know when they will see each parent.',
      ja: '次にいつ会えるかがわかると、子どもは安心できます。',
    },
    kind: 'choice',
    options: [
      {
        id: 'equal',
        label: { en: 'About equally with both', ja: 'ほぼ同じ時間ずつ' },
        clause: {
          en: 'If we separate, our children spend about equal time with each of us, as far as their safety, interests and wishes allow.',
          ja: '別れる場合、子どもの安全、利益および意向に反しない限り、子どもは双方とほぼ同じ時間を過ごす。',
        },
      },
      {
        id: 'regular',
        label: { en: 'One home, with regular visits', ja: '片方と暮らし、定期的に会う' },
        clause: {
          en: 'If we separate, our children live mainly with one of us and see the other at least twice a month, as far as their safety, interests and wishes allow.',
          ja: '別れる場合、子どもは主に一方と暮らし、その安全、利益および意向に反しない限り、他方と月2回以上交流する。',
        },
      },
      {
        id: 'child-led',
        label: { en: 'As the children wish', ja: '子どもの希望に合わせる' },
        clause: {
          en: "If we separate, we arrange time with each of us around our children's ages and wishes, and neither of us obstructs safe contact.",
          ja: '別れる場合、親子の交流は子どもの年齢と意向に合わせて決め、安全な交流を互いに妨げない。',
        },
      },
    ],
  },
  {
    id: 'infidelity',
    topic: 'divorce',
    title: { en: 'Infidelity', ja: '不貞について' },
    prompt: {
      en: 'What counts as betrayal, and what would you do about it?',
      ja: '何を裏切りと考えますか？そのときはどうしますか？',
    },
    rationale: {
      en: 'People draw the line in different places, often without knowing it.',
      ja: 'どこに線を引くかは、思っている以上に人によって違います。',
    },
    kind: 'text',
    example: {
      en: 'Neither of us has a romantic or sexual relationship with anyone else. If it happens, we tell the truth and decide together, with a counselor if needed, whether to go on.',
      ja: '互いに、ほかの人と恋愛関係や性的な関係を持たない。そのようなことがあったときは正直に伝え、必要に応じて専門家を交え、関係を続けるかを話し合う。',
    },
  },
  {
    id: 'pets',
    topic: 'divorce',
    title: { en: 'Pets', ja: 'ペット' },
    prompt: { en: 'Who would look after your pets?', ja: 'ペットは、だれが世話をしますか？' },
    rationale: {
      en: 'The law treats a pet as property, though you probably do not.',
      ja: '家族同然のペットも、法律上は財産として扱われます。',
    },
    kind: 'text',
    example: {
      en: 'A pet lives with whichever of us can best care for it. The other may visit, and we share large veterinary bills.',
      ja: 'ペットは、より良い環境で世話ができる側が引き取る。相手は会いに行くことができ、高額な治療費は分担する。',
    },
  },
  {
    id: 'moving-out',
    topic: 'divorce',
    coupleKinds: ['unmarried'],
    title: { en: 'Notice and moving out', ja: '同居の解消' },
    prompt: {
      en: 'How much time would you give each other to move out?',
      ja: '同居をやめるとき、どのくらいの猶予を設けますか？',
    },
    rationale: {
      en: 'Nobody should lose a relationship and a home on the same day.',
      ja: '関係と住まいを同じ日に失うことがないようにします。',
    },
    kind: 'choice',
    options: [
      {
        id: 'one-month',
        label: { en: 'One month', ja: '1か月' },
        clause: {
          en: 'If we stop living together, we allow one month to move out and share housing costs until then. Anyone who feels unsafe may leave at once.',
          ja: '同居を解消するときは、転居まで1か月の猶予を設け、その間の住居費は分担する。身の危険や不安を感じる場合は、直ちに転居できる。',
        },
      },
      {
        id: 'three-months',
        label: { en: 'Three months', ja: '3か月' },
        clause: {
          en: 'If we stop living together, we allow three months to move out and share housing costs until then. Anyone who feels unsafe may leave at once.',
          ja: '同居を解消するときは、転居まで3か月の猶予を設け、その間の住居費は分担する。身の危険や不安を感じる場合は、直ちに転居できる。',
        },
      },
      {
        id: 'until-rehoused',
        label: { en: 'Until a new home is found', ja: '次の住まいが決まるまで' },
        clause: {
          en: 'If we stop living together, the one who leaves may stay for up to six months to find a home, and we share the moving costs. Anyone who feels unsafe may leave at once.',
          ja: '同居を解消するときは、次の住まいが決まるまで6か月を限度に住み続けることができ、転居の費用は分担する。身の危険や不安を感じる場合は、直ちに転居できる。',
        },
      },
    ],
  },
];
