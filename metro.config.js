const createMetroConfig = require('./metro.shared');

const config = createMetroConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Metro calls this for every bundle, so the check covers `expo export`, Gradle and Xcode alike.
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  // Release builds refuse cleartext HTTP. A browser defaults to the page's origin.
  if (!options.dev && options.platform !== 'web' && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https:// address in a production ${options.platform} build; ` +
        `received "${apiUrl}". See docs/release.md.`,
    );
  }
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = config;
