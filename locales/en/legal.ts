export const legal = {
  operator: 'Operator and contact',
  operatorUnknown: 'See the store page from which you installed Koyubi.',
  privacy: {
    title: 'Privacy policy',
    sections: {
      stored: {
        heading: 'What we store',
        body: "Your e-mail address, display name, birth year and gender; your invites and blocks; the rules, proposals, quizzes and compared answers that you make with a partner; your personality answers; your advice requests; and daily counts of invites and requests. We use them only to run Koyubi, and we don't sell them.",
      },
      partner: {
        heading: 'What your partner sees',
        body: "Your display name, the proposals that you send and your replies, finished quizzes, answers given apart once you're both done, and your five traits while you're linked. Someone you invite sees your display name and address. Your partner never sees your drafts, advice requests, personality answers, birth year or gender.",
      },
      processors: {
        heading: 'Who processes it',
        body: "Accounts and data are held in Google's Firebase, which also sees your IP address. They are encrypted in transit and at rest, but not end to end, so the operator is technically able to access them. Our providers may process data outside your country.",
      },
      ai: {
        heading: 'AI advice',
        body: "With your consent, the answers on a Situations form go to an outside AI service. We first remove your and your partner's display names and any e-mail address. Other names are sent as typed. Koyubi doesn't keep text that it finds to point to danger.",
      },
      diagnostics: {
        heading: 'Crash reports and ads',
        body: 'If the app fails, it may send Sentry the type of error, its place in the code, and details of the app and device. Reports hold no name, address or anything that you typed. We use no analytics, and the app gives an ad banner nothing about you.',
      },
      device: {
        heading: 'On your device',
        body: 'Drafts, legal names for the PDF and a copy of your data for offline reading are stored on your device. Signing out removes them.',
      },
      retention: {
        heading: 'How long we keep it',
        body: "An unsaved advice request is deleted after about 30 days, and an invite about 30 days after it expires. The rest stays until you delete it or your account. After you delete your account, your partner keeps the shared rule history, including text typed into it, with you shown as “Former member”. It is deleted when both of you have left. A record of your account's id stays for 30 days, to complete the deletion.",
      },
      choices: {
        heading: 'Your choices',
        body: 'In Settings you can edit your profile, export your data, unlink and delete your account. For any other request, contact the operator.',
      },
    },
  },
  terms: {
    title: 'Terms',
    sections: {
      eligibility: {
        heading: 'Who may use Koyubi',
        body: 'You must be 18 or older and use your own e-mail address. Keep your password to yourself, even from your partner: an approval from your account is recorded as yours.',
      },
      agreements: {
        heading: 'Your agreements',
        body: "Koyubi records what one account proposed and the other approved, and when. It doesn't check identity or free consent, and it doesn't notarize, register or give legal advice. Whether a term binds depends on the term and on the law where you live.",
      },
      advice: {
        heading: 'Advice and the personality test',
        body: 'Suggestions are written by AI and can be wrong. Neither they nor the personality test are professional advice. Koyubi is not an emergency service.',
      },
      conduct: {
        heading: 'Fair use',
        body: "Don't use Koyubi to threaten, coerce, harass or impersonate anyone, to break the law, or to disrupt the service. We may suspend an account that does.",
      },
      content: {
        heading: 'Your content',
        body: 'What you write is yours. You allow us to store and process it in order to provide Koyubi, and your partner to keep what you shared with them.',
      },
      service: {
        heading: 'The service',
        body: 'Koyubi is free and may show ads. It may change, pause or end, so keep your own copy of any agreement that matters. Nothing here limits rights that the law gives you as a consumer.',
      },
    },
  },
  support: {
    title: 'Support',
    sections: {
      invite: {
        heading: "My partner can't see my invite",
        body: 'An invite appears inside the app, not by e-mail. Your partner must sign in with exactly the address that you invited, and confirm it. After 7 days, send a new one.',
      },
      mail: {
        heading: "The confirmation e-mail hasn't arrived",
        body: 'Check your spam folder. On Home you can resend it or correct your address.',
      },
      phone: {
        heading: "I'm changing phones",
        body: 'Sign in on the new phone, and your rules, quizzes and saved suggestions are there. Drafts stay on the old phone, so send them first.',
      },
      change: {
        heading: 'Can an agreed rule be changed?',
        body: 'Yes. Either of you can propose changes, which take effect when the other approves. Earlier versions stay in History.',
      },
      leave: {
        heading: 'How do I leave?',
        body: "In Settings, choose “Unlink partner” to end the link, or “Delete account” to remove your data. Neither needs your partner's approval.",
      },
    },
  },
};
