export const invitesUserFields = {};
