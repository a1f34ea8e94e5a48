import { referenceQuerySchema, type ReferenceValue, type VehicleFields } from '@tabelou/contract';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '@/lib/api-error';
import { fetchReferenceValue } from '@/services/api/catalogue.api';

/** `incomplete` means that the fields name no catalogue version and year yet. */
type ReferenceLookup = ReferenceValue | 'incomplete' | 'unavailable';

export function getReferenceQueryOptions({
  fipeCode,
  modelYear,
  fuel,
  zeroKm = false,
}: VehicleFields): FetchQueryOptions<ReferenceLookup> {
  const query = referenceQuerySchema.safeParse({
    fipeCode,
    modelYear,
    fuel: fuel ?? undefined,
    zeroKm: String(zeroKm),
  }).data;
  return {
    queryKey: ['reference', query],
    async queryFn() {
      try {
        return query ? await fetchReferenceValue(query) : 'incomplete';
      } catch (error) {
        if (hasErrorCode(error, 'reference_unavailable', 'not_found')) return 'unavailable';
        throw error;
      }
    },
  };
}

export function useReferenceValue(fields: VehicleFields): UseQueryResult<ReferenceLookup> {
  return useQuery(getReferenceQueryOptions(fields));
}
