import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../database/administration';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database of its own on the server that `DATABASE_URL` names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `tabelou_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
