import app from '../app/app.json';

// Expo reads a picture's path from the project's own folder.
const fromHere = (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../app/') : value;

const { android, ios, ...shared } = JSON.parse(JSON.stringify(app.expo), fromHere);

/** The app's own configuration, for a browser and for a dev client that installs beside the app. */
export default {
  ...shared,
  platforms: [...shared.platforms, 'web'],
  web: { output: 'single', favicon: shared.icon },
  android: { ...android, package: `${android.package}.dev` },
  ios: {
    ...ios,
    bundleIdentifier: `${ios.bundleIdentifier}.dev`,
    // The bundler and the dev server speak plain http.
    infoPlist: { ...ios.infoPlist, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
};
