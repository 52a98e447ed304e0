import { withTimeout } from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('passes on a result and clears its timer', async () => {
  await expect(withTimeout(Promise.resolve('result'), 1000)).resolves.toBe('result');
  expect(jest.getTimerCount()).toBe(0);
});

it('passes on an error and clears its timer', async () => {
  await expect(withTimeout(Promise.reject(new Error('Offline')), 1000)).rejects.toThrow('Offline');
  expect(jest.getTimerCount()).toBe(0);
});

it('rejects after timeoutMs', async () => {
  const result = withTimeout(new Promise(() => undefined), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('Timed out after 1000 ms');
});
