import { policies } from './policies.js';

/** Text that only the server shows. */
export const serverText = {
  policies,
  share: {
    summary: '{{facts}}. Ask to join on $t(terms.appName).',
    openWeb: 'Open in the browser',
    openApp: 'Open in the app',
    askAgain: 'Check the link, or ask the captain for a new one.',
  },
  missingPage: {
    title: 'There is no page at this address',
    hint: 'Check the link, or go on to the app.',
    action: 'Go to the app',
  },
  urgentNotice: '{{text}}\n\n{{link}}',
  reportMail: {
    subject_one: 'A new report on $t(terms.appName)',
    subject_other: '{{count}} new reports on $t(terms.appName)',
    line: 'Report {{id}}, about {{kind}} {{subjectId}}',
    howToRead: 'To read all that are open, run this on the server: sports-team-booking reports',
  },
  lastNoticeToday: 'That is {{max}} messages in a day, so for now further news is in the app only.',
  signInCode: {
    subject: '{{code}} is your $t(terms.appName) code',
    body: '{{code}} is your $t(terms.appName) code. It works once, for {{minutes}} minutes. If you did not ask for it, ignore this message.',
  },
};
