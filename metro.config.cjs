const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Zod's ES modules use `export * as`, which React Native's Babel preset rejects. Jest runs its CommonJS too.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(name === 'zod' ? { ...context, isESMImport: false } : context, name, platform),
  },
});
