module.exports = {
  // React Native's CLI does not tell the preset that the engine is Hermes.
  presets: [
    ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }],
  ],
};
