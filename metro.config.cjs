const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const app = require('./app.json');
const { getTransformOptions } = require('./scripts/lib/metroTransform.cjs');
const { publicSettings } = require('./scripts/lib/publicSettings.cjs');

const settings = publicSettings(process.env);
const config = getDefaultConfig(__dirname);

// Settings and app.json are inlined into modules, and Metro would otherwise keep the old values.
config.cacheVersion = JSON.stringify([settings, app]);

config.transformer.getTransformOptions = getTransformOptions;

// Browsers get no push, so the demo and the browser tests swap in the fake device.
if (settings.EXPO_PUBLIC_FAKE_PUSH_URL) {
  config.resolver.resolveRequest = (context, name, platform) =>
    platform === 'web' && name.endsWith('/PushGateway')
      ? { type: 'sourceFile', filePath: path.join(__dirname, 'dev/fakePushDevice.js') }
      : context.resolveRequest(context, name, platform);
}

module.exports = config;
