export const reviewDateCoupleFields = {};
