import './shared/globalOptions';

export * from './account';
export * from './couple';
export * from './invites';
export * from './personality';
export * from './questionnaire';
export * from './quiz';
export * from './reviewDate';
export * from './rules';
export * from './situations';
