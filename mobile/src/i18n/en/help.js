export const help = {
  title: 'Help',
  hint: 'Contact, terms and privacy',
  contact: 'Contact us',
  noContact: 'Whoever runs this server has not published an address. They still get your reports.',
  abuse: 'Is someone misbehaving?',
  abuseHint:
    'Block or report them from their profile or a message. Teams, grounds and tournaments can be reported too.',
  terms: { title: 'Terms of use', hint: 'What is allowed here' },
  privacy: { title: 'Privacy', hint: 'What is stored, and who sees it' },
  deleteAccount: { title: 'Delete my account', hint: 'In your browser, with a sign-in code' },
  ask: 'To use the app, please agree to its terms. Abuse, spam and fake listings are not allowed.',
  beforeYouGoOn: 'Before you go on',
  agree: 'Agree and continue',
  ifNot: 'If you do not agree',
};
