import { LOOPBACK_CODE } from '#server/settings.js';
import { button, field } from './controls.js';

export async function askForCode(page, identifier) {
  await field(page, 'Phone number or e-mail').fill(identifier);
  await button(page, 'Send code').click();
}

export async function signInAs(page, identifier) {
  await askForCode(page, identifier);
  await field(page, 'Code').fill(LOOPBACK_CODE);
}

export async function choosePlace(page, fieldLabel, town) {
  await button(page, new RegExp(`^${fieldLabel}:`)).click();
  await page.getByRole('dialog', { name: fieldLabel }).getByRole('searchbox').fill(town);
  await button(page, new RegExp(`^${town},`))
    .first()
    .click();
}

export async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'IMG.JPG', mimeType: 'image/jpeg', buffer });
  await button(page, 'Remove photo').waitFor();
}
