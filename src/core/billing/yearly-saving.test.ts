import type { BillingPeriod, Product } from '@/core/services/billing';

import { PRODUCT_IDS } from './products';
import { calculateYearlySavingPercent } from './store-operations';

function buildProduct(period: BillingPeriod, priceMicros: number): Product {
  return { productId: PRODUCT_IDS[period], period, displayPrice: '', priceMicros };
}

it('rounds a saving of 16.7% down', () => {
  const products = [buildProduct('monthly', 1_000_000), buildProduct('yearly', 10_000_000)];

  expect(calculateYearlySavingPercent(products)).toBe(16);
});

it('gives no saving when a year costs as much as 12 months', () => {
  const products = [buildProduct('monthly', 1_000_000), buildProduct('yearly', 12_000_000)];

  expect(calculateYearlySavingPercent(products)).toBeNull();
});

it('gives no saving when a product is missing', () => {
  expect(calculateYearlySavingPercent([buildProduct('yearly', 10_000_000)])).toBeNull();
});
