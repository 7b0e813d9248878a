import { createTaskOptions } from './taskOptions';
import type { RuleTemplateQuestion } from './types';

export const HOUSEWORK_QUESTIONS: readonly RuleTemplateQuestion[] = [
  {
    id: 'housework-split',
    topic: 'housework',
    title: { en: 'Sharing the housework', ja: '家事全体の分担' },
    prompt: {
      en: 'Overall, how will you share the housework?',
      ja: '家事全体は、どのように分担しますか？',
    },
    rationale: {
      en: 'An agreed principle settles the many small jobs that no list covers.',
      ja: '基本の考え方があると、名前のない家事でも迷いません。',
    },
    kind: 'choice',
    options: [
      {
        id: 'equal',
        label: { en: 'About half each', ja: 'だいたい半分ずつ' },
        clause: {
          en: 'We share housework so that each of us spends about the same time on it, counting planning as work.',
          ja: '家事は、段取りを考える手間も含め、かける時間がほぼ等しくなるように分担する。',
        },
      },
      {
        id: 'equal-free-time',
        label: { en: 'So that our free time is equal', ja: '自由な時間が同じになるように' },
        clause: {
          en: 'We share housework so that, after paid work and care, each of us has about the same free time.',
          ja: '家事は、仕事や育児、介護の時間を考え合わせ、双方の自由な時間がほぼ等しくなるように分担する。',
        },
      },
      {
        id: 'by-strength',
        label: { en: 'By what each of us is good at', ja: '得意なことで分ける' },
        clause: {
          en: 'We each take the housework that suits us, and we share what neither of us likes.',
          ja: '家事は各自が得意なものを担当し、どちらも苦手なものは分け合う。',
        },
      },
      {
        id: 'one-member',
        namesMember: true,
        label: { en: 'Mainly {member}', ja: '主に{member}' },
        clause: {
          en: '{member} does most of the housework, which we value equally with paid work, and {other} takes a share on days off.',
          ja: '家事は主に{member}が担い、これを収入を得る仕事と等しく尊重する。休日は{other}も分担する。',
        },
      },
    ],
  },
  {
    id: 'meals',
    topic: 'housework',
    title: { en: 'Meals', ja: '食事の支度' },
    prompt: { en: 'Who takes care of meals?', ja: '食事の支度は、だれがしますか？' },
    rationale: {
      en: 'Deciding what to eat every day is as much work as cooking it.',
      ja: '毎日の献立を考えることも、作るのと同じくらい手間がかかります。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({ en: 'cooking', ja: '食事の支度' }),
  },
  {
    id: 'dishes',
    topic: 'housework',
    title: { en: 'Dishes', ja: '食器の片づけ' },
    prompt: { en: 'Who does the dishes?', ja: '食器の片づけは、だれがしますか？' },
    rationale: {
      en: 'It comes up several times a day, so small resentments add up fast.',
      ja: '毎日何度もあることなので、小さな不満がたまりやすい家事です。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({ en: 'washing the dishes', ja: '食器の片づけ' }),
  },
  {
    id: 'laundry',
    topic: 'housework',
    title: { en: 'Laundry', ja: '洗濯' },
    prompt: { en: 'Who does the laundry?', ja: '洗濯は、だれがしますか？' },
    rationale: {
      en: 'The job ends when clothes are dried, folded and put away.',
      ja: '干して、たたんで、しまうところまでが洗濯です。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({ en: 'the laundry', ja: '洗濯' }),
  },
  {
    id: 'cleaning',
    topic: 'housework',
    title: { en: 'Cleaning', ja: '掃除' },
    prompt: { en: 'Who does the cleaning?', ja: '掃除は、だれがしますか？' },
    rationale: {
      en: 'Without a rule it falls to whoever notices the dirt first.',
      ja: '決めておかないと、先に汚れに気づく人ばかりがすることになります。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({ en: 'the cleaning', ja: '掃除' }),
  },
  {
    id: 'rubbish',
    topic: 'housework',
    title: { en: 'Trash and recycling', ja: 'ごみ出し' },
    prompt: {
      en: 'Who deals with trash and recycling?',
      ja: 'ごみの分別とごみ出しは、だれがしますか？',
    },
    rationale: {
      en: 'Sorting, remembering the day and replacing the bag are all part of it.',
      ja: '分別、収集日の把握、袋の交換までがひと続きの仕事です。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({
      en: 'sorting and taking out the trash',
      ja: 'ごみの分別とごみ出し',
    }),
  },
  {
    id: 'shopping',
    topic: 'housework',
    title: { en: 'Shopping', ja: '日常の買い物' },
    prompt: {
      en: 'Who shops for food and supplies?',
      ja: '食材や日用品の買い物は、だれがしますか？',
    },
    rationale: {
      en: 'Someone has to notice what is running out.',
      ja: '「そろそろなくなる」と気づくことも家事のひとつです。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({ en: 'the everyday shopping', ja: '日常の買い物' }),
  },
  {
    id: 'planning',
    topic: 'housework',
    title: { en: 'Paperwork and planning', ja: '手続きと段取り' },
    prompt: {
      en: 'Who handles paperwork, bookings and plans?',
      ja: '手続きや予約、予定の管理は、だれがしますか？',
    },
    rationale: {
      en: 'Remembering and arranging things is tiring, and easy to overlook.',
      ja: '覚えておくこと、手配することは、見えにくいのに疲れる仕事です。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({
      en: 'household paperwork and planning',
      ja: '家庭の手続きと予定の管理',
    }),
  },
  {
    id: 'night-care',
    topic: 'housework',
    requiresChildren: true,
    title: { en: 'Night care', ja: '夜間の育児' },
    prompt: {
      en: 'Who gets up for a child at night?',
      ja: '夜中の子どもの世話は、だれがしますか？',
    },
    rationale: {
      en: 'Lost sleep affects health and work, whoever loses it.',
      ja: '睡眠不足は、どちらにとっても体調や仕事に響きます。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({
      en: 'caring for our children at night',
      ja: '夜間の子どもの世話',
    }),
  },
  {
    id: 'nursery-and-sick-days',
    topic: 'housework',
    requiresChildren: true,
    title: { en: 'Nursery runs and sick days', ja: '送り迎えと看病' },
    prompt: {
      en: "Who covers nursery runs and a child's sick days?",
      ja: '子どもの送り迎えや急な発熱には、だれが対応しますか？',
    },
    rationale: {
      en: 'The call comes without warning, and one career should not absorb it by accident.',
      ja: '呼び出しは突然です。なりゆきで片方の仕事にしわ寄せが行かないようにします。',
    },
    kind: 'choice',
    isHouseworkTask: true,
    options: createTaskOptions({
      en: "nursery runs and our children's sick days",
      ja: '子どもの送り迎えと病気のときの対応',
    }),
  },
  {
    id: 'paid-help',
    topic: 'housework',
    title: { en: 'Paid help and appliances', ja: '家事代行と時短家電' },
    prompt: {
      en: 'Will you pay to make housework lighter?',
      ja: '家事を楽にするために、お金を使いますか？',
    },
    rationale: {
      en: "One person's sensible shortcut can look like waste to the other.",
      ja: '片方には賢い工夫でも、もう片方にはぜいたくに見えることがあります。',
    },
    kind: 'choice',
    options: [
      {
        id: 'welcome',
        label: { en: 'Yes, gladly', ja: '積極的に使う' },
        clause: {
          en: 'We use paid help and time-saving appliances freely within our budget, as a household expense.',
          ja: '家事代行や時短家電は予算の範囲で積極的に利用し、費用は家計から支出する。',
        },
      },
      {
        id: 'when-busy',
        label: { en: 'When we are busy or unwell', ja: '忙しいときや体調が悪いときに' },
        clause: {
          en: 'When work or illness leaves us short of time, either of us may arrange paid help as a household expense.',
          ja: '多忙なときや体調が悪いときは、どちらも家事代行などを利用でき、費用は家計から支出する。',
        },
      },
      {
        id: 'appliances-only',
        label: { en: 'Appliances, but no outside help', ja: '家電は使い、人には頼まない' },
        clause: {
          en: 'We buy time-saving appliances as a household expense, and do the remaining housework ourselves.',
          ja: '時短家電は家計から購入し、残る家事は自分たちで行う。',
        },
      },
    ],
  },
  {
    id: 'rest-and-illness',
    topic: 'housework',
    title: { en: 'Rest and illness', ja: '休息と体調不良のとき' },
    prompt: {
      en: 'How do you make sure each of you can rest?',
      ja: '休む時間や、体調が悪いときの家事はどうしますか？',
    },
    rationale: {
      en: 'It is easier to ask for a break that you have already agreed on.',
      ja: '前もって決めてあれば、「休みたい」と言い出しやすくなります。',
    },
    kind: 'text',
    example: {
      en: 'Each of us has half a day a week entirely to ourselves. When one of us is ill, the other covers the essentials and the rest can wait.',
      ja: '各自、週に半日は自分だけの時間を持つ。どちらかの体調が悪いときは、相手が最低限の家事を引き受け、残りは後回しにしてよい。',
    },
  },
];
