import { say, sendOffer } from './chat.js';
import { pdf, upload, uploadPhoto } from './files.js';
import { buyPlus, fillGallery } from './gallery.js';
import { makeList, sendList } from './lists.js';
import { LISBON, newEmail } from './people.js';
import { share } from './referrals.js';

/** Marks whatever nobody outside should ever read. */
export const SECRET = 'Confidential';

/** A seeker, `owner`, and a professional, `pro`, with one of every kind of record between them. */
export async function livedInWorld(server) {
  const owner = await server.signUp({ home: { ...LISBON, label: `${SECRET} Street` } });
  const [friend, asker, blocked] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const pro = await server.signUpProfessional();
  await buyPlus(pro);
  const [galleryImage] = await fillGallery(pro, 1);

  const connection = await server.connect(owner, friend);
  const request = await asker.post('/connections', { userId: owner.id });
  const lookup = await owner.post('/connections/look-up', {
    identifier: `${SECRET}-${newEmail()}`,
  });
  await owner.post('/blocks', { userId: blocked.id });
  await owner.put(`/saved/${pro.professionalId}`, { note: `${SECRET} note` });
  await server.recommend(friend, pro);
  const recommendation = await server.recommend(owner, pro, { text: `${SECRET}, and very kind.` });
  const friendsReferral = await share(friend);
  const friendsList = await makeList(friend, `${SECRET} list`, [friendsReferral.id]);
  const receivedList = await sendList(friend, friendsList, owner);
  const list = await makeList(owner, `${SECRET} list`, [pro.professionalId]);
  const referral = await share(owner, { name: `${SECRET} Dave`, note: `${SECRET} note` });
  await pro.post(`/claims/${referral.claimCode}`);
  const { claimCode } = await share(asker);

  const ask = await owner.post('/asks', { text: 'Who knows a plumber?', category: 'plumbing' });
  const answer = await friend.post(`/asks/${ask.id}/answers`, {
    referralId: friendsReferral.id,
    text: `${SECRET} line`,
  });
  const friendsAsk = await friend.post('/asks', { text: `${SECRET}: who knows a roofer?` });

  const conversation = await owner.post('/conversations', { professionalId: pro.professionalId });
  const document = await upload(pro, `${SECRET}.pdf`, pdf());
  const message = await say(pro, conversation, `${SECRET} message`, { mediaId: document.id });
  const quote = await sendOffer(pro, conversation, { description: `${SECRET} work` });
  const looseUpload = await uploadPhoto(pro);

  const people = { owner, friend, asker, blocked, pro };
  const circle = { connection, request, lookup, recommendation, referral, claimCode };
  return {
    ...people,
    ...circle,
    ask,
    answer,
    friendsAsk,
    list,
    receivedList,
    conversation,
    message,
    quote,
    document,
    looseUpload,
    galleryImage,
  };
}
