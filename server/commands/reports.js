import { OperatorError } from '#server/operator-error.js';
import { runTask } from '#server/operator/control.js';
import { readSettings } from '#server/settings.js';

const run = (task, options) => runTask(readSettings('real'), task, options);

function reportId(typed) {
  if (!/^#?\d{1,9}$/.test(typed)) {
    throw new OperatorError(`"${typed}" is not a report's number. List them: goodword reports`);
  }
  return Number(typed.replace('#', ''));
}

// Every line of what a user wrote is marked, so it cannot pose as a line of this listing.
const quoted = (text) => text && text.replace(/^/gm, '    | ');

const article = (noun) => (/^[aeiou]/.test(noun) ? 'An' : 'A');

function describe(report) {
  const time = new Date(report.createdAt).toISOString().slice(0, 16).replace('T', ' ');
  const subject = report.professional ? ` for /p/${report.professional}` : '';
  const what =
    report.kind === 'person' ? 'The person' : `${article(report.kind)} ${report.kind}${subject} by`;
  return [
    `Report ${report.id} (${report.state}), ${time} UTC: ${report.reason}`,
    `  Reported by ${report.reporter}`,
    quoted(report.details),
    `  ${what} ${report.author} (user ${report.authorId})`,
    quoted(report.text),
    report.fileId && `  With the file "${report.fileName}", stored as ${report.fileId}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export async function list({ all, json }) {
  const reports = await run('listReports', { all });
  if (json) return console.log(JSON.stringify(reports, null, 2));
  if (reports.length === 0) return console.log(all ? 'No reports.' : 'No open reports.');
  console.log(reports.map(describe).join('\n\n'));
  console.log('\nAct on one: goodword reports dismiss|take-down <number>');
}

export async function dismiss(typed) {
  const id = reportId(typed);
  await run('dismissReport', { id });
  console.log(`Report ${id} is dismissed. The content stays.`);
}

export async function takeDown(typed) {
  const { kind, closed } = await run('takeDownReported', { id: reportId(typed) });
  const outcome = kind === 'person' ? 'suspended' : 'taken down';
  console.log(`The ${kind} is ${outcome}. Reports closed: ${closed}.`);
}
