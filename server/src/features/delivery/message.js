import { DAILY_CAPS } from '#rules/limits.js';
import { INBOX_PATH, subjectPath, webLink } from '#rules/links.js';
import { NOTICE_TYPES, describeNotice, subjectOf } from '#rules/notices.js';
import { mailMarkup } from './mail-markup.js';
import { questionOf } from './questions.js';
import { unsubscribeLink } from './unsubscribe.js';

// How many notices one message spells out. Each part of an SMS costs the operator money.
const MOST_SHOWN = { email: 20, sms: 3 };

const asks = ({ type }) => Boolean(NOTICE_TYPES[type].asks);

/** A reminder asks all that the first "Can you play?" did. */
const isRepeated = (notice, notices) =>
  notice.type === 'match_scheduled' &&
  notices.some(({ type, matchId }) => type === 'reminder' && matchId === notice.matchId);

async function itemOf(context, notice, channel) {
  const { t, config } = context;
  const text = describeNotice(t, notice);
  if (asks(notice)) return { text, asks: true, ...(await questionOf(context, notice, channel)) };
  const subject = subjectOf(notice);
  const link = webLink(config.publicUrl, subjectPath(subject));
  return { text, link, action: t([`mail.open.${subject.kind}`, 'mail.open.app']) };
}

/** What a message lists, each `{ text, details, link, action, asks }`. Questions come first. */
async function itemsOf(context, notices, channel) {
  const { t, config } = context;
  const shown = notices.toSorted((a, b) => asks(b) - asks(a)).slice(0, MOST_SHOWN[channel]);
  const items = [];
  for (const notice of shown) items.push(await itemOf(context, notice, channel));
  const count = notices.length - shown.length;
  if (count === 0) return items;
  const link = webLink(config.publicUrl, INBOX_PATH);
  return [...items, { text: t('mail.more', { count }), link, action: t('mail.open.inbox') }];
}

const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n');
const textFirst = ({ text, details = [], link }) => [text, ...details, link].join('\n');
const linkFirst = ({ text, details, link }) => [link, text, ...details].join('\n');

/** One person's notices as a message for their channel's sender. `isLast` of the day says so. */
export async function composeMessage(context, { userId, contact, channel }, all, isLast) {
  const { t } = context;
  const notices = all.filter((notice) => !isRepeated(notice, all));
  const items = await itemsOf(context, notices, channel);
  const ending = isLast && t('mail.lastToday', { max: DAILY_CAPS.mails.all });
  if (channel === 'sms') return { to: contact, body: paragraphs(...items.map(textFirst), ending) };

  const [first] = items;
  const count = notices.length - 1;
  const subject = count ? t('mail.subject', { replace: { text: first.text, count } }) : first.text;
  const notes = [first.asks && t('mail.personal'), ending].filter(Boolean);
  const unsubscribeUrl = unsubscribeLink(context, userId);
  const body = paragraphs(
    ...items.map((item) => (item.asks ? linkFirst(item) : textFirst(item))),
    ...notes,
    textFirst({ text: t('mail.unsubscribe'), link: unsubscribeUrl }),
  );
  const html = mailMarkup(t, { subject, items, notes, unsubscribeUrl });
  return { to: contact, subject, body, html, unsubscribeUrl };
}
