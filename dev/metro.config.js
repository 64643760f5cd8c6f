const { dirname } = require('node:path');
const createMetroConfig = require('../metro.shared');

const config = createMetroConfig(__dirname);
// Without the repository root, edits in src/ do not refresh the app.
config.watchFolders = [dirname(__dirname)];

module.exports = config;
