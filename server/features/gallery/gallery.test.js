import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { picture, upload, uploadPhoto } from '#server/testing/files.js';
import { buyPlus, fillGallery } from '#server/testing/gallery.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const GALLERY = '/me/professional/gallery';
const seeker = await server.signUp();

const idsOf = (images) => images.map(({ id }) => id);
const shownFor = async (pro) =>
  idsOf((await seeker.get(`/professionals/${pro.profile.id}`)).gallery);
const add = (pro, { id }) => pro.request('POST', GALLERY, { mediaId: id });
const move = (pro, { id }, position) => pro.request('PATCH', `${GALLERY}/${id}`, { position });

/** The statuses of an image's direct addresses for a visitor, another user and the owner. */
async function openings(pro, image) {
  const statuses = (person) =>
    Promise.all(
      [image.url, image.thumbnailUrl].map(async (url) => (await person.request('GET', url)).status),
    );
  const [visitor, user, owner] = await Promise.all([server.visitor, seeker, pro].map(statuses));
  const opens = (answers) => answers.some((status) => status === 200);
  return { visitor: opens(visitor), user: opens(user), owner: opens(owner) };
}
const toEveryone = { visitor: true, user: true, owner: true };
const toOwnerAlone = { visitor: false, user: false, owner: true };

test('the free plan holds six images, even when two race for the last place', async () => {
  const pro = await server.signUpProfessional();
  const five = await fillGallery(pro, 5);
  const rivals = [await uploadPhoto(pro), await uploadPhoto(pro)];
  const answers = await Promise.all(rivals.map((image) => add(pro, image)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assert.match(answers.find(({ status }) => status === 409).body.message, /holds 6 images/);
  assert.equal((await add(pro, five[0])).body.gallery.length, 6);
  assert.deepEqual((await shownFor(pro)).slice(0, 5), idsOf(five));
});

test('nobody else learns the name that an image was uploaded under', async () => {
  const pro = await server.signUpProfessional();
  const image = await upload(pro, 'Mrs Smith, 12 High St.png', await picture().png().toBuffer());
  await add(pro, image);

  const { gallery } = await seeker.get(`/professionals/${pro.profile.id}`);
  assert.equal(gallery[0].name, 'photo.png');
  const { headers } = await fetch(server.url + image.url, { method: 'HEAD' });
  assert.equal(headers.get('content-disposition'), "inline; filename*=UTF-8''photo.png");
});

test('Plus holds forty', async () => {
  const pro = await server.signUpProfessional();
  await buyPlus(pro);
  await fillGallery(pro, 40);
  assert.equal((await add(pro, await uploadPhoto(pro))).body.code, 'gallery_full');
  assert.equal((await shownFor(pro)).length, 40);
});

test('only Plus orders the gallery, and a new image goes last', async () => {
  const pro = await server.signUpProfessional();
  const [a, b, c] = await fillGallery(pro, 3);
  assert.equal((await move(pro, c, 0)).body.code, 'plus_needed');
  await buyPlus(pro);
  await move(pro, c, 0);
  await move(pro, a, 99);
  const [d] = await fillGallery(pro, 1);
  assert.deepEqual(await shownFor(pro), idsOf([c, b, a, d]));
});

test('a lapse hides all but the first six uploads, and renewing brings back all, in order', async () => {
  const pro = await server.signUpProfessional();
  await buyPlus(pro);
  const images = await fillGallery(pro, 10);
  await move(pro, images[9], 0);
  const featured = await shownFor(pro);

  server.clock.advance(31 * DAY);
  await server.sweep();
  assert.deepEqual(await shownFor(pro), idsOf(images.slice(0, 6)));
  const { gallery } = await pro.get('/me/professional');
  assert.deepEqual(idsOf(gallery.filter(({ hidden }) => hidden)), idsOf(images.slice(6)));
  assert.deepEqual(await openings(pro, images[5]), toEveryone);
  assert.deepEqual(await openings(pro, images[6]), toOwnerAlone);

  await buyPlus(pro);
  assert.deepEqual(await shownFor(pro), featured);
  assert.deepEqual(await openings(pro, images[6]), toEveryone);
});

test('removing or unpublishing closes an image at its direct address', async () => {
  const pro = await server.signUpProfessional();
  const [kept, removed] = await fillGallery(pro, 2);
  await pro.delete(`${GALLERY}/${removed.id}`);
  assert.deepEqual(await shownFor(pro), [kept.id]);
  assert.deepEqual(await openings(pro, removed), toOwnerAlone);
  await pro.put('/me/professional', { ...pro.profile, published: false });
  assert.deepEqual(await openings(pro, kept), toOwnerAlone);
});

test("a gallery takes only its owner's images, and only its owner changes it", async () => {
  const [pro, rival] = [await server.signUpProfessional(), await server.signUpProfessional()];
  const [image] = await fillGallery(pro, 1);
  await buyPlus(rival);
  const document = await upload(rival, 'prices.txt', 'Price list');
  assert.equal((await add(rival, document)).body.code, 'image_unknown');
  assert.equal((await add(rival, image)).body.code, 'image_unknown');
  assert.equal((await move(rival, image, 0)).status, 404);
  await rival.delete(`${GALLERY}/${image.id}`);
  assert.deepEqual(await shownFor(pro), [image.id]);
  assert.equal((await add(seeker, image)).body.code, 'no_profile_yet');
});

test('a card shows the first upload, whatever the plan and the chosen cover', async () => {
  const pro = await server.signUpProfessional();
  await server.recommend(seeker, pro);
  const onCard = async () =>
    (await seeker.get('/feed?mode=local')).items.find(({ id }) => id === pro.profile.id)
      .workPhotoUrl;
  assert.equal(await onCard(), null);

  const [first, second] = await fillGallery(pro, 2);
  assert.equal(await onCard(), first.thumbnailUrl);
  await buyPlus(pro);
  await move(pro, second, 0);
  assert.deepEqual(await shownFor(pro), idsOf([second, first]));
  assert.equal(await onCard(), first.thumbnailUrl);

  await pro.request('DELETE', `${GALLERY}/${first.id}`);
  assert.equal(await onCard(), second.thumbnailUrl);
});
