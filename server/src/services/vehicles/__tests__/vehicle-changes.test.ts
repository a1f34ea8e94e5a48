import { vehicleStatusSchema } from '@tabelou/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ApiError } from '../../../core/errors';
import { buildCatalogue } from '../../catalogue/build-catalogue';
import { applyVehicleChanges } from '../vehicle-changes';

const DRAFT = {
  status: 'draft',
  brand: 'Fiat',
  model: 'Argo',
  fipeCode: null,
  modelYear: 2020,
  km: 0,
  cityId: 3550308,
  coverStorageKey: 'cover',
  askingPriceCentavos: 100,
  salePriceCentavos: null,
  soldAt: null,
  publishedAt: null,
  removedAt: null,
};

const changesArbitrary = fc.record(
  {
    status: fc.constantFrom(...vehicleStatusSchema.options),
    askingPrice: fc.constantFrom(null, 0, 0.01, 90_000),
    km: fc.constantFrom(null, 0, 1000),
    salePrice: fc.constant(85_000),
  },
  { requiredKeys: [] },
);

it('keeps status, price, sale and first publication consistent through any sequence of edits', async () => {
  const catalogue = await buildCatalogue([]);
  fc.assert(
    fc.property(fc.array(changesArbitrary, { minLength: 20 }), (sequence) => {
      let vehicle = DRAFT;
      let firstPublishedAt = null;
      for (const [index, changes] of sequence.entries()) {
        const now = new Date(2026, 0, index + 1);
        const result = applyVehicleChanges(Object.freeze(vehicle), changes, catalogue, now);
        if (result instanceof ApiError) continue;
        const wasWithdrawn = vehicle.status === 'draft' || vehicle.status === 'archived';
        if (wasWithdrawn && result.status === 'sold') firstPublishedAt = null;
        vehicle = result;
        if (vehicle.status === 'active') {
          firstPublishedAt ??= now;
          expect(vehicle.askingPriceCentavos).toBeGreaterThan(0);
          expect(vehicle.km).not.toBeNull();
        }
        expect(vehicle.publishedAt).toBe(firstPublishedAt);
        expect(vehicle.salePriceCentavos).toBe(vehicle.status === 'sold' ? 8_500_000 : null);
        expect(vehicle.soldAt !== null).toBe(vehicle.status === 'sold');
      }
    }),
  );
});
