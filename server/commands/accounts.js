import { id } from '#rules/input/id.js';
import { limits } from '#rules/limits.js';
import { OperatorError } from '#server/operator-error.js';
import { runTask } from '#server/operator/control.js';
import { readSettings } from '#server/settings.js';

const run = (task, options) => runTask(readSettings('real'), task, options);

function runOn(typed, task) {
  const { data: userId } = id.safeParse(typed.trim());
  if (!userId) {
    throw new OperatorError(
      `"${typed}" is not a user id. Ids are in: goodword reports, goodword accounts suspicious`,
    );
  }
  return run(task, { userId });
}

export async function suspend(typed) {
  const { displayName } = await runOn(typed, 'suspendAccount');
  console.log(`Suspended, hidden and signed out: ${displayName || typed}`);
}

export async function restore(typed) {
  const { displayName } = await runOn(typed, 'restoreAccount');
  console.log(`Restored, and can sign in again: ${displayName || typed}`);
}

export async function remove(typed) {
  const { displayName } = await runOn(typed, 'deleteSuspendedAccount');
  console.log(`To be erased within ${limits.erasureDays} days: ${displayName || typed}`);
}

export async function takeDownProfile(typed) {
  const { slug } = await runOn(typed, 'takeDownProfileOf');
  console.log(`/p/${slug} is taken down, and its owner cannot publish it.`);
}

export async function restoreProfile(typed) {
  const { slug } = await runOn(typed, 'restoreProfileOf');
  console.log(`The owner of /p/${slug} can publish it again.`);
}

const evidence = {
  newAccounts: 'had accounts under 14 days old',
  oneBurst: 'posted within one day',
  oneText: 'used one text',
  noCircle: 'have no friends but the professional and each other',
  noPhone: 'have no verified phone number',
};

const describe = (found) =>
  [
    `/p/${found.slug}: ${found.name} (user ${found.userId})`,
    ...Object.entries(evidence).map(
      ([sign, words]) => `  ${found[sign]} of ${found.recommenders} recommenders ${words}`,
    ),
  ].join('\n');

export async function suspicious({ json }) {
  const list = await run('listMadeUp');
  if (json) return console.log(JSON.stringify(list, null, 2));
  if (list.length === 0) return console.log("No professional's recommenders look made up.");
  console.log(list.map(describe).join('\n\n'));
  console.log("\nThese are signs, not proof. --json adds the recommenders' ids.");
}
