import { MemoryKeyValueStorage } from '@test/fakes/memory-key-value-storage';

import { isString, readStoredJson } from './stored-json';

async function readJson(json: string) {
  const storage = new MemoryKeyValueStorage();
  await storage.setItem('key', json);
  return readStoredJson<{ name: string }>(storage, 'key', { name: isString });
}

it('returns a value whose fields are valid', async () => {
  expect(await readJson('{"name":"Maya"}')).toEqual({ name: 'Maya' });
});

it.each(['', '{"name":', 'null', '7', '{}', '{"name":7}'])('returns null for %j', async (json) => {
  expect(await readJson(json)).toBeNull();
});
