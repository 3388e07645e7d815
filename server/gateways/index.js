import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { OperatorError } from '#server/operator-error.js';
import { createCodeDelivery, identifierKinds } from './code-delivery.js';
import { createFolderStorage } from './file-storage.js';
import { createMail } from './mail.js';
import { createLocalPush } from './push.js';
import { noReceipts, testReceipts } from './receipts.js';

const complain = (problem) => new OperatorError(`GATEWAYS_MODULE: ${problem}`);

function check(name, gateway, builtIn) {
  if (!builtIn[name]) {
    throw complain(`"${name}" is none of ${Object.keys(builtIn).join(', ')}.`);
  }
  const isMethod = (owner, key) => typeof owner?.[key] === 'function';
  const lacking = Object.keys(builtIn[name]).filter(
    (key) => isMethod(builtIn[name], key) && !isMethod(gateway, key),
  );
  if (lacking.length > 0) throw complain(`${name} lacks ${lacking.join(', ')}.`);
}

async function operatorsGateways(settings, log, builtIn) {
  if (!settings.gatewaysModule) return {};
  let gateways;
  try {
    const { default: create } = await import(pathToFileURL(settings.gatewaysModule));
    if (typeof create !== 'function') throw new Error('its default export must be a function.');
    gateways = Object.entries(await create({ log, builtIn }));
  } catch (error) {
    throw complain(error.message);
  }
  for (const [name, gateway] of gateways) check(name, gateway, builtIn);
  return Object.fromEntries(gateways);
}

/** The built-in gateways, but for those that the operator's module or `replacements` gives. */
export async function openGateways(settings, log, replacements = {}) {
  const mail = createMail(settings);
  const builtIn = {
    codeDelivery: createCodeDelivery(settings, mail),
    mail,
    push: createLocalPush({ log }),
    receipts: settings.mode === 'real' ? noReceipts : testReceipts,
    storage: createFolderStorage(join(settings.dataDir, 'media')),
  };
  const given = { ...(await operatorsGateways(settings, log, builtIn)), ...replacements };
  // Whoever supplies a gateway means it to be used.
  for (const name of ['mail', 'receipts']) if (given[name]) given[name].available ??= true;
  if (given.codeDelivery) given.codeDelivery.kinds ??= identifierKinds;
  else if (given.mail) given.codeDelivery = createCodeDelivery(settings, given.mail);
  return { ...builtIn, ...given };
}
