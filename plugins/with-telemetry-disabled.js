const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * MediaPipe logs usage through Google's datatransport library, which finds its upload backend in the metadata
 * of this service. Without the service it discards each event, in debug and release builds alike.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withTelemetryDisabled = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });

module.exports = withTelemetryDisabled;
