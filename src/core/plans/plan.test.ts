import { type Entitlement, getHistoryStartDay, getPlan, getPlanOnDay } from './plan';

const EXPIRES_AT = Date.parse('2027-02-04T23:30:00Z');

function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    id: 1,
    isPremium: true,
    productId: 'monthly',
    expiresAt: EXPIRES_AT,
    renewsAt: null,
    lastVerifiedAt: 0,
    queriedExpiresAt: null,
    ...overrides,
  };
}

describe('getPlan', () => {
  it('is Premium until expiresAt', () => {
    expect(getPlan(buildEntitlement(), EXPIRES_AT - 1)).toBe('premium');
    expect(getPlan(buildEntitlement(), EXPIRES_AT)).toBe('free');
  });

  it('stays Premium without expiresAt', () => {
    expect(getPlan(buildEntitlement({ expiresAt: null }), EXPIRES_AT)).toBe('premium');
  });

  it('is Free without an entitlement and with a revoked one', () => {
    expect(getPlan(null, 0)).toBe('free');
    expect(getPlan(buildEntitlement({ isPremium: false }), 0)).toBe('free');
  });
});

it.each([
  ['2027-02-04', 'Europe/London', 'premium'],
  ['2027-02-05', 'Europe/London', 'free'],
  ['2027-02-05', 'Europe/Berlin', 'premium'],
])('starts %s in %s on the %s plan', (day, timeZone, plan) => {
  expect(getPlanOnDay(buildEntitlement(), day, timeZone)).toBe(plan);
});

it('shows today and the 14 days before on Free, and all history on Premium', () => {
  expect(getHistoryStartDay('free', '2027-01-15')).toBe('2027-01-01');
  expect(getHistoryStartDay('premium', '2027-01-15')).toBeNull();
});
