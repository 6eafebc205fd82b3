import { isId } from '#rules/schemas/fields.js';
import { inZone } from '#rules/time.js';
import { SetupError } from '../config.js';
import { closeReport, openReports } from '../features/moderation/reports.js';
import { withExisting } from './database.js';
import { quoted } from './terminal.js';

const person = (username) => (username ? `@${username}` : 'a deleted account');
const words = (label, text) => (text ? `  ${label}:\n${quoted(text)}` : `  ${label}: erased`);

function describe({ id, kind, subjectId, subject, text, ...report }, zone) {
  return [
    `Report ${id}`,
    `  From ${person(report.reporter)}, ${inZone(report.createdAt, zone).format('YYYY-MM-DD HH:mm')}`,
    `  About ${kind} ${subjectId}, of ${person(report.author)}${subject?.hiddenAt ? ' (hidden)' : ''}`,
    words('Reason', report.reason),
    words('Text', text),
    subject?.text && subject.text !== text && words('Now reads', subject.text),
  ]
    .filter(Boolean)
    .join('\n');
}

export const listReports = (config) =>
  withExisting(config, async ({ db }) => {
    const described = (await openReports(db)).map((report) => describe(report, config.timeZone));
    console.log(described.join('\n\n') || 'There are no open reports.');
  });

export const closeOneReport = (config, typed) =>
  withExisting(config, async ({ transact }) => {
    const id = typed.toLowerCase();
    const exists = isId(id) && (await transact(null, (work) => closeReport(work, id)));
    if (!exists) throw new SetupError(`No report has the id ${typed}.`);
    console.log(`Report ${id} is closed.`);
  });
