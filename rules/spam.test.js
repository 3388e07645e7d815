import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spamReason, textFingerprint } from './spam.js';

const judgesAll = (texts, reason) =>
  texts.forEach((text) => assert.equal(spamReason(text), reason, text));

test('ordinary praise passes in any script', () => {
  judgesAll(
    [
      'Fixed our boiler within the hour. Lovely man!',
      'Sooooo good!!! 👍👍👍',
      'Super, super, super',
      'Super, super, super, super!',
      'top top top top',
      'Bravo! Bravo! Bravo! Bravo! Bravo!',
      '10/10 ⭐⭐⭐⭐⭐',
      'Pretty property work',
      'Höchstwahrscheinlich der Beste',
      'Rechtsschutzversicherung',
      'Szczerze polecam, świetny fachowiec',
      'Čtvrt hodiny a hotovo, skvělý',
      'Gwych, diolch yn fawr',
      'Çok iyi bir usta, teşekkürler',
      'Thợ rất giỏi và nhiệt tình',
      'Отличный мастер, всё сделал быстро',
      'Εξαιρετική δουλειά, ευχαριστώ',
      'عمل ممتاز وسعر مناسب، أنصح به',
      'עבודה מצוינת, ממליץ בחום',
      'बहुत अच्छा काम किया, धन्यवाद',
      'ช่างทำงานดีมาก แนะนำเลยค่ะ',
      '师傅非常专业，很快就修好了',
      'とても丁寧な仕事でした。おすすめです',
      '정말 친절하고 꼼꼼하게 해주셨어요',
      'በጣም ጥሩ ሥራ ነው አመሰግናለሁ',
    ],
    null,
  );
});

test('dates, times, prices and missing spaces are not links or phone numbers', () => {
  judgesAll(
    [
      'Came on 03.04.2026 at 08:30 and charged €1.200,50',
      'Am 03.04.2026 08.30-10.30 war alles fertig',
      'Our gardener in 2023, 2024 and 2025/2026/2027',
      'Others quoted 10000-12000 for the roof',
      'Great job.It took an hour.Come again',
      'Good work.Co-operative and tidy, 10/10',
      'Great service.Online booking was easy',
      'Ótimo trabalho.De confiança',
      'Came at 8am.Fast/clean job',
      'Paid 120.50 - 135.75 each time',
      'Two hours @ 40 each, worth it',
      'Kam am 03. 04. 2026 pünktlich.',
      'Angebot 12.500 - 14.750 Euro, eingehalten.',
      'Quoted 12 499-14 999 and kept to it',
      'Biaya Rp 150.000.000, hasilnya rapi',
      'Mo-Fr 0800-1700, sehr flexibel',
      'Open 0730 - 1200 / 1300 - 1745 every day',
      'Fixed our ASP.NET site quickly.',
      'great job.online booking was easy',
      'lovely work.shop was spotless',
    ],
    null,
  );
});

test('links are refused, however they are written', () => {
  judgesAll(
    [
      'Great, see https://example.org/deal',
      'Visit WWW.EXAMPLE.TEST for more',
      'Cheap at best-pipes.com today',
      'See pipes.ie for more',
      'Visit pipes.online for more',
      'Cheap: best-pipes.shop has offers',
      'The best is pipes.online',
      'Cheap at WASP.NET today',
      'See BestPipes.Com for more',
      'Go to example (dot) com now',
      'Join t.me/somebody for offers',
      'Try ｅｘａｍｐｌｅ．ｃｏｍ now',
      'Click javascript:alert(1)',
    ],
    'link',
  );
});

test('contact details are refused', () => {
  judgesAll(
    [
      'Write to bob@example.com for a deal',
      'Mail bob (at) example (dot) org',
      'Call +44 7400 123456 any time',
      'Ruf an: 0171/2345678',
      'Appelez le 06.12.34.56.78',
      'Ring (415) 555-0132 today',
      'Gratis: 0800-1700 123',
      'Llama al 612.345.678',
      'Appelez le 06. 12. 34. 56. 78',
      'Call 98765-99213 now',
      'اتصل على ٠٥٠١٢٣٤٥٦٧',
      'Follow @bestplumber for offers',
    ],
    'contact',
  );
});

test('keyboard noise is refused', () => {
  judgesAll(
    [
      'asdfghjkl qwerty',
      'aaaaaaaaaaaa',
      'sdkjfhskdjfh kjsdhf',
      'asdasdasdasd',
      'asd, asd, asd, asd',
      'good good good good good',
      'фывапролд йцукен',
      '!!!!!!!!!!!!',
      '👍👍👍👍👍👍👍👍👍👍',
    ],
    'noise',
  );
});

test('a pasted text keeps its fingerprint through changes of case and punctuation', () => {
  const text = 'The best in town, always on time and very fairly priced.';
  assert.ok(textFingerprint(text));
  assert.equal(textFingerprint(text), textFingerprint(`${text.toUpperCase()}!!`));
  assert.notEqual(textFingerprint(text), textFingerprint(text.replace('town', 'Leeds')));
});

test('short everyday praise has no fingerprint', () => {
  assert.equal(textFingerprint('Great work, highly recommended!'), null);
});
