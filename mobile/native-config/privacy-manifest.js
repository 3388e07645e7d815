// What reaches the server, in the store's terms. It must agree with the privacy page.
const collected = [
  ...['Name', 'EmailAddress', 'PhoneNumber', 'UserID', 'DeviceID', 'Contacts'],
  // A home is rounded, but a professional may publish an exact address.
  ...['CoarseLocation', 'PreciseLocation'],
  ...['EmailsOrTextMessages', 'PhotosorVideos', 'OtherUserContent', 'PurchaseHistory'],
  // What was read, and that someone from an answer was called.
  'ProductInteraction',
];

// The libraries' own manifests give their reasons for system APIs; `pod install` merges them in.
module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: collected.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
