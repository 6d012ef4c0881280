import { expect, test } from 'vitest';
import devFunctionsPackage from '../../dev/functions/package.json';
import functionsPackage from '../../functions/package.json';
import rootPackage from '../../package.json';
import { assertNoDevSources } from './productionBuilds';

test.each([functionsPackage, devFunctionsPackage])(
  '$name pins the dependency versions that the tests run on',
  ({ dependencies }) => {
    expect({ ...rootPackage.dependencies, ...rootPackage.devDependencies }).toMatchObject(
      dependencies,
    );
  },
);

test('a bundle with a source file under dev/ is rejected', () => {
  const sourcePaths = ['/domain/language.ts', '/dev/index.tsx'];
  expect(() => assertNoDevSources('web', sourcePaths)).toThrow('/dev/index.tsx');
});

test("a dependency's own dev directory is accepted", () => {
  const sourcePaths = ['/domain/language.ts', '/node_modules/library/dev/index.js'];
  expect(() => assertNoDevSources('web', sourcePaths)).not.toThrow();
});

test('a source list in an unrecognised format is rejected', () => {
  expect(() => assertNoDevSources('web', ['file:///domain/language.ts'])).toThrow('domain/');
});
