export const questionnaireCoupleFields = {};
