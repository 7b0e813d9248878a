import type { Messages } from '../en';
import { account } from './account';
import { agreement } from './agreement';
import { common } from './common';
import { couple } from './couple';
import { failures } from './failures';
import { home } from './home';
import { invites } from './invites';
import { legal } from './legal';
import { personality } from './personality';
import { questionnaire } from './questionnaire';
import { quiz } from './quiz';
import { reviewDate } from './reviewDate';
import { rules } from './rules';
import { safety } from './safety';
import { settings } from './settings';
import { shell } from './shell';
import { situations } from './situations';
import { validation } from './validation';

export const ja: Messages = {
  account,
  agreement,
  common,
  couple,
  failures,
  home,
  invites,
  legal,
  personality,
  questionnaire,
  quiz,
  reviewDate,
  rules,
  safety,
  settings,
  shell,
  situations,
  validation,
};
