import { z } from 'zod';
import { categoryId } from './category.js';
import { limits } from '../limits.js';
import { linkKinds, networkName, normalizeLink } from '../links.js';
import { isCurrency, priceUnits, toMinorUnits } from '../money.js';
import { problem } from './describe.js';
import { latitude, longitude } from './point.js';
import { line, text } from './text.js';

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    isCurrency,
    problem('Use a currency code such as EUR.', 'Verwende einen Währungscode wie EUR.'),
  );

/** A check that an object's amount has no more decimals than its currency. */
export const exactInCurrency = (field) => (value, check) => {
  if (isCurrency(value.currency) && toMinorUnits(value[field], value.currency) === null) {
    check.addIssue(
      problem(
        `That is too many decimals for ${value.currency}.`,
        `Das sind zu viele Nachkommastellen für ${value.currency}.`,
        [field],
      ),
    );
  }
};

export const serviceName = line({ min: 1, max: limits.serviceName });

export const serviceInput = z
  .object({
    name: serviceName,
    price: z.number().min(0).max(limits.price),
    currency,
    unit: z.enum(priceUnits),
  })
  .superRefine(exactInCurrency('price'));

/** A link to any other network is kept as a website. */
const linkKind = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((kind) => (linkKinds.includes(kind) ? kind : 'website'))
  .describe(`One of ${linkKinds.join(', ')}. Any other is stored as website.`);

function linkAdvice(kind) {
  const network = networkName(kind);
  if (network) {
    return [
      `Enter your ${network} name or a link to ${network}.`,
      `Gib deinen Namen bei ${network} oder einen Link zu ${network} ein.`,
    ];
  }
  return kind === 'phone'
    ? [
        'Enter a phone number with its country code.',
        'Gib eine Telefonnummer mit Ländervorwahl ein.',
      ]
    : [
        'Enter a web address, such as example.com/you.',
        'Gib eine Webadresse ein, etwa example.com/du.',
      ];
}

export const socialLinkInput = z
  .object({ kind: linkKind, url: z.string().max(500) })
  .transform(({ kind, url }, check) => {
    const link = normalizeLink(kind, url);
    if (!link) check.addIssue(problem(...linkAdvice(kind), ['url']));
    return { kind, url: link };
  });

const fields = {
  category: categoryId,
  otherCategories: z.array(categoryId).max(limits.otherCategories),
  bio: text({ max: limits.bio }),
  services: z.array(serviceInput).max(limits.services),
  socialLinks: z.array(socialLinkInput).max(limits.socialLinks),
  lat: latitude,
  lng: longitude,
  areaLabel: line({ max: limits.placeLabel }),
  radiusKm: z.number().min(limits.serviceRadiusKm.min).max(limits.serviceRadiusKm.max),
  published: z.boolean(),
};

export const professionalChanges = z
  .object({
    ...fields,
    was: z
      .partialRecord(z.enum(Object.keys(fields)), z.unknown())
      .describe('Fields as you last saw them. If one has changed: 409 changed_meanwhile.'),
  })
  .partial();

export const professionalInput = z
  .object({
    ...fields,
    otherCategories: fields.otherCategories.default([]),
    bio: fields.bio.default(''),
    socialLinks: fields.socialLinks.default([]),
    published: fields.published.default(false),
  })
  .overwrite((profile) => ({
    ...profile,
    otherCategories: [...new Set(profile.otherCategories)].filter((id) => id !== profile.category),
  }))
  .refine(
    ({ published, services }) => !published || services.length > 0,
    problem(
      'Add a service before you publish.',
      'Füge vor dem Veröffentlichen eine Leistung hinzu.',
      ['services'],
    ),
  );
