import { dependencies } from '../../../package.json';
import licenses from './licenses.generated.json';

test('scripts/generate-licenses.mjs has been run for every dependency of the app', () => {
  const listedNames = licenses.packages.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual(['@munpae/domain']);
});
