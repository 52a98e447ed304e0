import { parseDevOptions } from './dev-options';

it('converts each parameter to its type', () => {
  const options = parseDevOptions(
    'sample=free&now=2027-03-01T10:00:00Z&advanceMin=90&deny=camera,gallery',
  );

  expect(options).toEqual({
    sample: 'free',
    now: new Date('2027-03-01T10:00:00Z'),
    advanceMin: 90,
    deny: ['camera', 'gallery'],
  });
});

it("ignores the app's own parameters", () => {
  expect(parseDevOptions('?profileId=profile-1')).toEqual({ deny: [] });
});

it.each(['sample', 'now', 'advanceMin', 'billing', 'deny', 'fault'])(
  'names the parameter %s when its value is invalid',
  (name) => {
    expect(() => parseDevOptions(`${name}=invalid`)).toThrow(`at ${name}`);
  },
);
