const MEGABYTE = 1024 * 1024;

export const limits = {
  jsonBodyBytes: MEGABYTE,
  requestsPerMinute: 1200,
  // One screen loads many pictures, and without a token a whole household counts as one client.
  downloadsPerMinute: 6000,
  socketsPerUser: 20,
  unsignedSocketsPerAddress: 50,
  socketEventBytes: MEGABYTE / 8,
  pageSize: 100,
  mapPins: 500,

  codeMinutes: 10,
  displayName: 80,
  placeLabel: 200,
  searchText: 200,
  shortestNameSearch: 2,
  homeChangesPerDay: 3,
  homeChangesIn30Days: 6,

  contactsPerMatch: 5000,
  contactsPerDay: 10000,
  connections: 5000,
  requestsPerDay: 500,
  lookupsPerDay: 50,
  lookupDays: 30,
  saved: 5000,
  savedNote: 200,
  referrals: 1000,

  otherCategories: 2,
  bio: 1000,
  services: 50,
  serviceName: 60,
  price: 1_000_000_000,
  socialLinks: 6,
  serviceRadiusKm: { min: 1, max: 100 },
  galleryImages: { free: 6, plus: 40 },

  recommendationText: { min: 10, max: 500 },

  askText: { min: 10, max: 300 },
  askDays: 14,
  openAsks: 5,
  asksPerDay: 10,
  answerText: 300,
  answersPerPerson: 5,
  answersPerAsk: 500,

  message: 4000,
  messagesPerMinute: 300,
  amount: 1_000_000,
  quoteDescription: 1000,
  quoteValidDays: { min: 1, max: 60 },

  imageBytes: 10 * MEGABYTE,
  documentBytes: 20 * MEGABYTE,
  imagePixels: 120_000_000,
  imageDecodingBytes: 150 * MEGABYTE,
  uploadsPerDay: 300,

  reportDetails: 500,
  reportsPerDay: 50,
  erasureDays: 30,
};
