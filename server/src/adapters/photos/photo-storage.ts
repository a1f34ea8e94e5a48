import { Agent } from 'node:https';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';
import { CommandError } from '../../core/errors';
import { TLS_CLIENT_POLICY } from '../../core/tls-policy';
import type { PhotoStorage } from '../../services/photos/photo-storage';

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** PEM certificates to trust instead of Node's root store. */
  ca?: string;
}

export type PhotoStorageConfig = { directory: string } | { s3: S3Config };

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 10_000;

function createS3Driver(
  { endpoint, region, bucket, ca, ...credentials }: S3Config,
  maxAttempts: number,
): S3Driver {
  if (URL.parse(endpoint)?.protocol !== 'https:') {
    throw new CommandError('S3_ENDPOINT must be an https:// address.');
  }
  return new S3Driver({
    endpoint,
    region,
    bucket,
    credentials,
    maxAttempts,
    forcePathStyle: true,
    visibility: 'private',
    // Objects are private by default, and several stores refuse ACLs and optional checksums.
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    defaultsMode: 'standard',
    requestHandler: {
      httpsAgent: new Agent({ ...TLS_CLIENT_POLICY, ca, keepAlive: true }),
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
  });
}

function createDriver(config: PhotoStorageConfig, maxAttempts: number): S3Driver | FSDriver {
  return 's3' in config
    ? createS3Driver(config.s3, maxAttempts)
    : new FSDriver({ location: config.directory, visibility: 'private' });
}

export function createPhotoStorage(config: PhotoStorageConfig): PhotoStorage {
  const driver = createDriver(config, 3);
  // A retry would hide a timed-out write, which can still arrive after the file was deleted.
  const singleAttemptDriver = createDriver(config, 1);
  return {
    writeFile: (fileName, bytes) => singleAttemptDriver.put(fileName, bytes),
    readFile: (fileName) => driver.getBytes(fileName),
    deleteFile: (fileName) => driver.delete(fileName),
  };
}
