module.exports = {
  firebase: { apiKey: 'test-key', projectId: 'demo-native' },
  functionsUrl: 'https://functions.invalid/',
  googleWebClientId: 'web-client',
  termsUrl: 'https://legal.invalid/terms',
  privacyUrl: 'https://legal.invalid/privacy',
};
