import {
  normalizeText,
  toReais,
  type ImportDraftsRequest,
  type ImportDraftsResponse,
} from '@tabelou/contract';
import { eq } from 'drizzle-orm';
import { createValidationError } from '../../core/errors';
import { importJobs, importPhotos, type StoredImportItem } from '../../models/imports';
import { runWithUserLock } from '../accounts/users';
import { getCatalogue, type Catalogue } from '../catalogue/catalogue';
import type { ServiceContext } from '../context';
import { createDrafts } from '../vehicles/create-drafts';
import { unwrapResult } from '../vehicles/vehicle-store';
import { enqueuePhotoFetch } from './fetch-photos';
import { filterNewItems, getImportJobRow } from './import-jobs';

/** Returns the ticked items, each with the version that the seller confirmed or with none. */
function selectItems(
  storedItems: StoredImportItem[],
  request: ImportDraftsRequest,
  catalogue: Catalogue,
): StoredImportItem[] {
  const selectedItems = new Map<string, StoredImportItem>();
  for (const [index, { id, fipeCode }] of request.items.entries()) {
    const item = storedItems.find((storedItem) => storedItem.id === id);
    if (!item) throw createValidationError({ [`items.${index}.id`]: 'invalid' });
    selectedItems.set(id, { ...item, fipeCode: null });
    if (!fipeCode) continue;

    const confirmedVersion = catalogue.versionsByCode.get(fipeCode);
    if (!confirmedVersion) throw createValidationError({ [`items.${index}.fipeCode`]: 'invalid' });
    const { type, brand, model, version, fuels } = confirmedVersion;
    const fuel = item.fuel ?? (fuels.length === 1 ? fuels[0] : null) ?? null;
    selectedItems.set(id, { ...item, fipeCode, type, brand, model, version, fuel });
  }
  return [...selectedItems.values()];
}

function removeBrand(title: string, brand: string | null): string {
  const hasBrand = brand !== null && normalizeText(title).startsWith(`${normalizeText(brand)} `);
  return hasBrand ? title.slice(brand.length).trim() : title;
}

/** Creates the drafts and queues their photos. The user's lock makes concurrent requests add each once. */
export function createImportDrafts(
  context: ServiceContext,
  userId: string,
  importId: string,
  request: ImportDraftsRequest,
): Promise<ImportDraftsResponse> {
  return runWithUserLock(context, userId, async (transaction, owner) => {
    const job = await getImportJobRow(transaction, userId, importId);
    const selectedItems = selectItems(job.items, request, await getCatalogue(context, transaction));
    const newItems = await filterNewItems(transaction, userId, selectedItems);
    const drafts = newItems.map(
      ({ id, title, photoUrls, suggestions, askingPriceCentavos, ...fields }) => ({
        ...fields,
        // A draft needs a type, and without a version its title is all that names the vehicle.
        type: fields.type ?? 'car',
        version: fields.version ?? removeBrand(title, fields.brand),
        askingPrice: toReais(askingPriceCentavos),
      }),
    );
    const results = await createDrafts(context, transaction, owner, drafts);

    const photoRows = newItems.flatMap(({ photoUrls }, index) => {
      const vehicleId = unwrapResult(results.slice(index)).id;
      return photoUrls.map((url, position) => ({ importId, vehicleId, url, position }));
    });
    if (photoRows.length > 0) {
      await transaction.insert(importPhotos).values(photoRows);
      await enqueuePhotoFetch(transaction, importId);
    }
    await transaction
      .update(importJobs)
      .set({ lastUsedAt: context.getNow() })
      .where(eq(importJobs.id, importId));
    return { createdCount: newItems.length, skippedCount: request.items.length - newItems.length };
  });
}
