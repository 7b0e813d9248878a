/** Firestore paths, shared by the app and the server. Plural names are collections. */
export const paths = {
  user: (userId: string): string => `users/${userId}`,
  personalityResult: (userId: string): string => `users/${userId}/personalityResults/latest`,
  situationRequests: (userId: string): string => `users/${userId}/situationRequests`,
  situationRequest: ({ userId, id }: { userId: string; id: string }): string =>
    `${paths.situationRequests(userId)}/${id}`,
  usage: (userId: string): string => `usage/${userId}`,
  deletedUser: (userId: string): string => `deletedUsers/${userId}`,
  invites: (): string => 'invites',
  invite: (inviteId: string): string => `${paths.invites()}/${inviteId}`,
  blocks: (): string => 'blocks',
  couples: (): string => 'couples',
  couple: (coupleId: string): string => `couples/${coupleId}`,
  ruleProposals: (coupleId: string): string => `couples/${coupleId}/ruleProposals`,
  quizRounds: (coupleId: string): string => `couples/${coupleId}/quizRounds`,
  quizQuestions: (coupleId: string, roundId: string): string =>
    `couples/${coupleId}/quizRounds/${roundId}/quizQuestions`,
  quizAnswers: (coupleId: string, roundId: string): string =>
    `couples/${coupleId}/quizRounds/${roundId}/quizAnswers`,
  questionnaires: (coupleId: string): string => `couples/${coupleId}/questionnaires`,
  questionnaireResponses: (coupleId: string, questionnaireId: string): string =>
    `couples/${coupleId}/questionnaires/${questionnaireId}/questionnaireResponses`,
};
