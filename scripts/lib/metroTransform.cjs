/**
 * React Native's own defaults in place of Expo's: a module runs when it is first used, so the start
 * pays only for the first screen, and the bytecode is smaller. The benchmark's bare app shares them.
 */
exports.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});
