const { withAppDelegate } = require('expo/config-plugins');

const FACTORY_ASSIGNMENT = '    reactNativeFactory = factory\n';

// Expo's scene delegate starts React Native when a scene connects. A launch for a background task connects none, and
// expo-task-manager then queues the task until it expires. A scene that connects later reuses this host.
const HOST_INITIALIZATION = `    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
`;

function addHostInitialization(config) {
  const { contents } = config.modResults;
  if (contents.includes(HOST_INITIALIZATION)) return config;
  if (!contents.includes(FACTORY_ASSIGNMENT)) {
    throw new Error(`AppDelegate.swift lacks the statement "${FACTORY_ASSIGNMENT.trim()}"`);
  }
  config.modResults.contents = contents.replace(FACTORY_ASSIGNMENT, FACTORY_ASSIGNMENT + HOST_INITIALIZATION);
  return config;
}

module.exports = (config) => withAppDelegate(config, addHostInitialization);
