const UNUSED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW'
].map((name) => `android.permission.${name}`);

// The release config is the default. Only a development build may reach the network, for Metro.
module.exports = ({ config }) => {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const playListing = `https://play.google.com/store/apps/details?id=${config.android.package}`;
  const transport = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment };

  return {
    ...config,
    android: { ...config.android, blockedPermissions: isDevelopment ? [] : UNUSED_PERMISSIONS },
    ios: { ...config.ios, infoPlist: { NSAppTransportSecurity: transport } },
    extra: { downloadUrl: playListing, ...config.extra }
  };
};
