const isHttpsAddress = (text) => URL.canParse(text) && /^https:\/\/[^\s?#]+$/.test(text);

/** A production build: app.json, with the operator's settings from the environment or .env. */
export default ({ config }) => {
  const { EXPO_PUBLIC_API_URL, GOOGLE_MAPS_API_KEY } = process.env;
  if (!isHttpsAddress(EXPO_PUBLIC_API_URL)) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to the https address of your server, such as https://bus.example.com.'
    );
  }
  return {
    ...config,
    extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
    plugins: [
      // A plugin that is listed earlier has the later word.
      './plugins/withoutUnusedPermissions.cjs',
      ...config.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ],
  };
};
