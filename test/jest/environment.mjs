import { createRequire } from 'node:module';
import { createInMemoryApi } from '../../dev/server/inMemoryApi.js';

const require = createRequire(import.meta.url);
const PresetEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Provides the in-memory API from outside the sandbox, where neither Babel nor fake timers affect it. */
export default class AppEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.createInMemoryApi = createInMemoryApi;
  }
}
