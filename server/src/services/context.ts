import type { Logger } from 'pino';
import type { Database } from '../core/database';
import type { IdTokenVerifier } from './accounts/id-token-verifier';
import type { PushSender } from './alerts/push-sender';
import type { FipeTableProvider, FipeValueProvider } from './fipe/providers';
import type { PageFetcher } from './imports/page-fetcher';
import type { PhotoStorage } from './photos/photo-storage';
import type { ReceiptVerifier } from './plans/receipt-verifier';

/** Everything that services need from outside. An entry point builds it. */
export interface ServiceContext {
  database: Database;
  logger: Logger;
  /** The API's public address, without a trailing slash. */
  publicUrl: string;
  supportUrl: string | null;
  getNow(): Date;
  fipeTableProvider: FipeTableProvider;
  fipeValueProvider: FipeValueProvider;
  idTokenVerifier: IdTokenVerifier;
  photoStorage: PhotoStorage;
  pageFetcher: PageFetcher;
  /** Null without a billing vendor; receipts are then refused. */
  receiptVerifier: ReceiptVerifier | null;
  /** Null without a push vendor; alerts then show only in the app. */
  pushSender: PushSender | null;
}
