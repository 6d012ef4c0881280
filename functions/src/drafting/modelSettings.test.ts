import { expect, it } from 'vitest';
import { readModelSettings } from './modelSettings';

const BASE_URL = 'http://127.0.0.1/v1';

it("configures no model by default, even with a vendor's key in the environment", () => {
  expect(readModelSettings({ DRAFT_MODEL_URL: '', OPENAI_API_KEY: 'vendor-key' })).toBeNull();
});

it('needs no key', () => {
  expect(readModelSettings({ DRAFT_MODEL_URL: BASE_URL, DRAFT_MODEL_NAME: 'small' })).toEqual({
    baseUrl: BASE_URL,
    modelName: 'small',
    apiKey: null,
  });
});

it.each([
  { DRAFT_MODEL_URL: BASE_URL },
  { DRAFT_MODEL_NAME: 'small' },
  { DRAFT_MODEL_URL: 'v1', DRAFT_MODEL_NAME: 'small' },
])('refuses %j', (environment) => {
  expect(() => readModelSettings(environment)).toThrow('Set both');
});
