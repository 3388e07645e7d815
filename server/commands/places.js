import { Presets, SingleBar } from 'cli-progress';
import { readPostcodeFiles } from '#server/features/places/postcodes/read-files.js';
import { runTask } from '#server/operator/control.js';
import { readSettings } from '#server/settings.js';

const counted = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export async function importFiles(paths) {
  const settings = readSettings('real');
  const bar = new SingleBar(
    { format: '{bar} {percentage}% {step}', clearOnComplete: true },
    Presets.shades_classic,
  );
  // Saving is the last step.
  bar.start(paths.length + 1, 0, { step: 'Reading' });
  let read;
  try {
    read = await readPostcodeFiles(paths, (done) => bar.update(done));
    bar.update({ step: 'Saving' });
    const countries = read.countries.map(({ country, lines }) => ({ country, lines }));
    await runTask(settings, 'importPostcodes', { countries });
  } finally {
    bar.stop();
  }
  for (const { country, codes } of read.countries)
    console.log(`${country}: ${counted(codes, 'postcode')}`);
  if (read.skipped > 0)
    console.log(`Left out ${counted(read.skipped, 'line')} without coordinates.`);
  console.log(
    'Imported, in place of what these countries had. Place search uses them from now on.',
  );
}
