// Which folder may import which. See docs/architecture.md.
import { readdirSync } from 'node:fs';

/**
 * Features from the bottom up. One may import only from the rows before its own, so there is no
 * cycle. A feature that no other imports needs no entry.
 */
const featureRows = {
  server: [
    ['circle', 'places', 'plans'],
    ['discovery'],
    ['asks'],
    ['reminders'],
    ['gallery', 'recommendations'],
    ['auth', 'chat', 'professionals'],
    ['media', 'saved'],
    ['lists'],
    ['referrals'],
    ['deletion', 'sent-lists'],
  ],
  mobile: [
    ['language', 'map', 'media', 'money', 'notifications', 'plans', 'safety'],
    ['chat', 'places', 'sign-in'],
    ['settings'],
    ['recommendations'],
    ['referrals'],
    ['asks', 'lists'],
    ['circle', 'editor', 'person', 'profile', 'saved'],
    ['home', 'onboarding'],
  ],
};

/** The app's entities, under the same rule. */
const entityRows = [
  ['category', 'link', 'person', 'place', 'trust'],
  ['feed', 'saved'],
  ['professional', 'referral'],
];

/**
 * The layers from the bottom up. One may import from its own row and from those before it, and so
 * none from what no row names, such as `server/testing`.
 */
const layerRows = {
  server: [
    [
      'background-build.js',
      'disk.js',
      'log.js',
      'one-at-a-time.js',
      'operator-error.js',
      'random-text.js',
    ],
    ['database', 'gateways', 'http'],
    ['core', 'pages', 'publishing-settings.js', 'settings.js'],
    ['features'],
    ['backup', 'sample'],
    ['app.js', 'context.js', 'listen.js', 'realtime.js', 'socket-relay.js', 'sweeps.js'],
    ['cli.js', 'commands', 'operator'],
  ],
  mobile: [
    ['assets', 'constants', 'global.css', 'package.json', 'platform'],
    ['hooks'],
    ['components'],
    ['entities'],
    ['features'],
    ['app'],
  ],
};

const message = 'Imports run one way: see eslint.layers.js.';
const inside = (folder, names) => names.map((name) => `${folder}/${name}`);

function siblingZones(folder, rows) {
  const entries = readdirSync(new URL(folder, import.meta.url));
  return entries.map((feature) => {
    const at = rows.findIndex((row) => row.includes(feature));
    const except = [feature, ...(at < 0 ? rows : rows.slice(0, at)).flat()];
    return { target: `${folder}/${feature}`, from: folder, except, message };
  });
}

const layerZones = (side) =>
  layerRows[side].map((row, at) => ({
    target: inside(side, row),
    from: side,
    except: ['node_modules', ...layerRows[side].slice(0, at + 1).flat()],
    message,
  }));

export const zones = [
  { target: 'rules', from: ['server', 'mobile'], message },
  { target: 'server', from: 'mobile', message },
  { target: 'mobile', from: 'server', message },
  ...Object.keys(layerRows).flatMap((side) => [
    ...layerZones(side),
    ...siblingZones(`${side}/features`, featureRows[side]),
  ]),
  ...siblingZones('mobile/entities', entityRows),
];
