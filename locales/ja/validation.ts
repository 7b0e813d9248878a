import type { Messages } from '../en';

export const validation: Messages['validation'] = {
  required: '入力してください。',
  tooLong: '{{max, number}}文字以内で入力してください。',
  choiceRequired: 'ひとつ選んでください。',
  emailFormat: 'name@example.com のような形式で入力してください。',
  passwordTooShort: '{{min}}文字以上で入力してください。',
  birthYearFormat: '「1993」のように、西暦4けたで入力してください。',
  birthYearRange: '18歳から100歳の方が対象です。{{min}}年から{{max}}年の間で入力してください。',
  ageFormat: '「30」のように、年齢をひとつの数字で入力してください。',
  ageRange: '{{min}}歳から{{max}}歳の間で入力してください。',
  yenFormat: '「5000」のように、金額をひとつ入力してください。',
  yenRange: '0円から{{max, number}}円の間で入力してください。',
  dateFormat: '日付を選んでください。',
  dateInPast: '今日以降の日付を選んでください。',
  duplicateChoice: 'ほかの選択肢と同じ内容です。',
  correctChoiceRequired: '正解の選択肢の丸をタップしてください。',
};
