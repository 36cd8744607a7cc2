function declareCollectedData(dataType, isLinkedToUser) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

/** The iOS privacy manifest. `pod install` adds the required-reason APIs that libraries declare. */
module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    declareCollectedData('EmailAddress', true),
    declareCollectedData('UserID', true),
    declareCollectedData('OtherUserContent', true),
    declareCollectedData('CrashData', false),
  ],
};
