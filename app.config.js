const UNUSED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE'
].map((name) => `android.permission.${name}`);

// The release config is the default. Only a development build may reach the network, for Metro.
module.exports = ({ config }) => {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const playListing = `https://play.google.com/store/apps/details?id=${config.android.package}`;
  const transport = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment };

  // iOS looks for a usage text in Info.plist itself, and only then for its translation.
  const infoPlist = {
    ...config.locales.en.ios,
    ...config.ios.infoPlist,
    NSAppTransportSecurity: { ...transport, ...config.ios.infoPlist?.NSAppTransportSecurity }
  };

  return {
    ...config,
    android: { ...config.android, blockedPermissions: isDevelopment ? [] : UNUSED_PERMISSIONS },
    ios: { ...config.ios, infoPlist },
    extra: { downloadUrl: playListing, ...config.extra }
  };
};
