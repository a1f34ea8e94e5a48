import { MAX_BULK_ROW_COUNT } from '@tabelou/contract';

export const MAX_VEHICLE_COUNT = MAX_BULK_ROW_COUNT;
export const MAX_LIST_PAGE_COUNT = 60;
export const MAX_PAGE_BYTES = 5 * 1024 * 1024;
export const MAX_NESTING_DEPTH = 512;
export const MAX_CONCURRENT_REQUEST_COUNT = 4;
export const MAX_UNFINISHED_IMPORT_COUNT = 2;
export const MAX_UNFINISHED_MINUTE_COUNT = 15;
export const IMPORT_TIMEOUT_MS = 5 * 60_000;
export const READ_TIMEOUT_MS = 30_000;
export const READER_HEAP_MEGABYTES = 256;
export const RETENTION_DAY_COUNT = 7;
