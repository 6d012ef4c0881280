import fc from 'fast-check';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';
import { splitBundle } from './splitEntryScript';

function createBundle(moduleTexts: string[]) {
  const definitions = moduleTexts.map((text) => `__d(function(){return ${JSON.stringify(text)}});`);
  return [...definitions, '__r(7);', '__r(0);'].join('\n');
}

function recordCalls(scripts: string[]) {
  const calls: unknown[] = [];
  const context = {
    __d: (factory: () => string) => calls.push(factory()),
    __r: (moduleId: number) => calls.push(moduleId),
  };
  for (const script of scripts) runInNewContext(script, context);
  return calls;
}

test('the parts define every module in order and then start the app', () => {
  const moduleText = fc.oneof(fc.string(), fc.constantFrom('\n__r(1);', '\n__d(function', 'شدة'));
  fc.assert(
    fc.property(
      fc.array(moduleText, { minLength: 1 }),
      fc.integer({ min: 1, max: 200 }),
      (moduleTexts, minPartLength) => {
        const parts = splitBundle(createBundle(moduleTexts), minPartLength);
        expect(recordCalls(parts)).toEqual([...moduleTexts, 7, 0]);
      },
    ),
    { seed: 9 },
  );
});

test('the last part holds only the startup statements', () => {
  expect(splitBundle(createBundle(['a', 'b']), 1000).at(-1)).toBe('\n__r(7);\n__r(0);');
});

test('a part ends at the first definition after minPartLength', () => {
  expect(splitBundle(createBundle(['a', 'b', 'c', 'd']), 40)).toHaveLength(3);
});

test('a bundle without a startup statement is rejected', () => {
  expect(() => splitBundle('__d(function(){});', 10)).toThrow('no __r() statement');
});
