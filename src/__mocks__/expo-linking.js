/* global beforeEach, jest */
// The native registry holds the last link that the process received, until it is cleared.
const mockRegistry = { url: null };

function clearInitialURL() {
  mockRegistry.url = null;
}
beforeEach(clearInitialURL);

module.exports = {
  ...jest.requireActual('expo-linking'),
  mockRegistry,
  clearInitialURL,
  getLinkingURL: () => mockRegistry.url,
};
