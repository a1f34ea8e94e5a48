import { fuelSchema, type Fuel } from '@tabelou/contract';
import type { z } from 'zod';
import type { HttpsClient, HttpsResponse } from '../../core/https-client';
import { FipeProviderError, type FipeValueProvider } from '../../services/fipe/providers';
import {
  buildYearsPath,
  errorBodySchema,
  FUEL_CODES,
  priceBodySchema,
  toProviderYear,
  yearsBodySchema,
} from './parallelum-format';
import { sendProviderRequest } from './provider-request';

const MAX_BODY_BYTES = 64 * 1024;

interface ParallelumOptions {
  httpsClient: HttpsClient;
  baseUrl: string;
  token?: string | null;
  timeoutMs?: number;
}

function parseBody<Body>(path: string, response: HttpsResponse, schema: z.ZodType<Body>): Body {
  const subject = `The HTTP ${response.status} response to ${path}`;
  let json: unknown;
  try {
    json = JSON.parse(response.body.toString());
  } catch {
    throw new FipeProviderError(`${subject} is not JSON.`);
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.') || 'body';
  throw new FipeProviderError(`${subject} has an invalid ${fieldPath}.`);
}

function parseYearFuel(yearCode: string): Fuel {
  const fuel = fuelSchema.options.find((option) => yearCode.endsWith(`-${FUEL_CODES[option]}`));
  if (!fuel) throw new FipeProviderError(`The year code ${yearCode} has an unknown fuel.`);
  return fuel;
}

export function createParallelumValueProvider(options: ParallelumOptions): FipeValueProvider {
  const { httpsClient, token, timeoutMs = 5000 } = options;
  const baseUrl = options.baseUrl.replace(/\/$/, '');

  /** Returns null only for the API's own JSON 404; a proxy's 404 page says nothing of the vehicle. */
  async function fetchJson<Body>(path: string, schema: z.ZodType<Body>): Promise<Body | null> {
    const response = await sendProviderRequest(httpsClient, baseUrl + path, {
      headers: { accept: 'application/json', ...(token && { 'x-subscription-token': token }) },
      timeoutMs,
      maxBytes: MAX_BODY_BYTES,
    });
    if (response.status === 200) return parseBody(path, response, schema);
    parseBody(path, response, errorBodySchema);
    return null;
  }

  return {
    getDailyRequestLimit: () => (token ? 1000 : 500),

    async fetchFuels({ fipeCode, modelYear }) {
      const yearsPath = buildYearsPath(fipeCode);
      const years = yearsPath ? await fetchJson(yearsPath, yearsBodySchema) : null;
      const yearCodes = [...new Set(years?.map((year) => year.code))];
      return yearCodes
        .filter((code) => code.startsWith(`${toProviderYear(modelYear)}-`))
        .map(parseYearFuel);
    },

    async fetchValue({ fipeCode, modelYear }, fuel) {
      const yearsPath = buildYearsPath(fipeCode);
      const year = toProviderYear(modelYear);
      const path = `${yearsPath}/${year}-${FUEL_CODES[fuel]}`;
      const body = yearsPath ? await fetchJson(path, priceBodySchema) : null;
      if (!body) return null;
      if (body.codeFipe !== fipeCode || body.modelYear !== year || body.fuel !== fuel) {
        throw new FipeProviderError(`The response to ${path} has another code, year or fuel.`);
      }
      return { fuel, valueCentavos: body.price, referenceMonth: body.referenceMonth };
    },
  };
}
