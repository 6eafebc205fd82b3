import { answerPage } from './answer-page.js';
import { policies } from './policies.js';

/** Text that only the server shows. */
export const serverText = {
  answerPage,
  policies,
  share: {
    summary: '{{facts}}. Ask to join on $t(terms.appName).',
    openWeb: 'Open in the browser',
    openApp: 'Open in the app',
    dates: '{{startDate, date}} to {{endDate, date}}',
    dates_day: '{{startDate, date}}',
    kickOff: '{{startAt, dateTime}}',
    winner: 'Winner: {{name}}',
    noDraw: 'The draw has not been made yet.',
    askAgain: 'Check the link, or ask the captain for a new one.',
  },
  csv: {
    column: {
      date: 'Date',
      start: 'Start',
      end: 'End',
      court: 'Court',
      customer: 'Customer',
      team: 'Team',
      source: 'Booked by',
      status: 'Status',
      currency: 'Currency',
      booked: 'Booked',
      paid: 'Paid',
    },
    inApp: 'App',
    byPhone: 'Phone',
    unpaid: 'Not paid',
    paid: 'Paid',
    no_show: 'No-show',
    cancelled_by_user: 'Cancelled by the booker',
    cancelled_by_owner: 'Cancelled by the ground',
  },
  calendar: {
    fixture: '{{first}} vs {{second}}',
    alone: '{{sport}}: {{first}}',
    booking: 'Booking: {{ground}}',
    cancelled: 'Cancelled: {{title}}',
    matchHint: 'Answer, and see the latest:',
    bookingHint: 'See the booking:',
  },
  missingPage: {
    title: 'There is no page at this address',
    hint: 'Check the link, or go on to the app.',
    action: 'Go to the app',
  },
  mail: {
    subject: '{{text}} (and {{count}} more)',
    answer: 'Answer Yes, Maybe or No',
    open: {
      match: 'Open the match',
      booking: 'Open the booking',
      team: 'Open the team',
      challenge: 'Open the challenge',
      tournament: 'Open the tournament',
      ground: 'Open the ground',
      app: 'Open the app',
      inbox: 'See them all',
    },
    more: 'And {{count}} more in the app',
    personal: 'Your link answers for you with no sign-in, so don’t forward this e-mail.',
    lastToday: 'That is {{max}} messages in a day, so for now further news is in the app only.',
    unsubscribe: 'Stop these e-mails',
  },
  unsubscribe: {
    on: {
      title: 'Stop these e-mails?',
      hint: 'You will hear of new, moved and cancelled matches, and all else, only in the app. Sign-in codes will still come.',
      action: 'Stop the e-mails',
    },
    off: {
      title: 'E-mails are off',
      hint: 'Your notices are still in the app, and sign-in codes still come. To undo this, turn on “E-mail and SMS” in Settings.',
      action: 'Open Settings',
    },
  },
  reportMail: {
    subject_one: 'A new report on $t(terms.appName)',
    subject_other: '{{count}} new reports on $t(terms.appName)',
    line: 'Report {{id}}, about {{kind}} {{subjectId}}',
    howToRead: 'To read all that are open, run this on the server: sports-team-booking reports',
  },
  signInCode: {
    subject: '{{code}} is your $t(terms.appName) code',
    body: '{{code}} is your $t(terms.appName) code. It works once, for {{minutes}} minutes. If you did not ask for it, ignore this message.',
  },
};
