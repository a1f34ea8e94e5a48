import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import os from 'node:os';
import path from 'node:path';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { S3Config } from '@tabelou/server/adapters/photos/photo-storage';
import { ConstantBackoff, handleAll, retry } from 'cockatiel';
import getPort from 'get-port';
import which from 'which';
import type { Certificate } from '../tls/certificates';

const HOST = '127.0.0.1';
const startupRetry = retry(handleAll, { maxAttempts: 200, backoff: new ConstantBackoff(500) });

export interface SeaweedFs {
  s3: S3Config;
  listFileNames(): Promise<string[]>;
  close(): Promise<void>;
}

async function allocatePortArguments(): Promise<string[]> {
  const names = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
    `${service}.port`,
    `${service}.port.grpc`,
  ]);
  return Promise.all(names.map(async (name) => `-${name}=${await getPort({ host: HOST })}`));
}

/** Starts an S3 server with one empty bucket on loopback. `certificate` must name 127.0.0.1. */
export async function startSeaweedFs(
  certificate: Certificate & { ca: string },
): Promise<SeaweedFs> {
  const executable = await which('weed', { nothrow: true });
  if (!executable)
    throw new Error('`weed` is not on PATH. Install SeaweedFS, for example from conda-forge.');
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tabelou-s3-'));
  const credentials = { accessKeyId: 'tabelou-test', secretAccessKey: randomUUID() };
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'List', 'Write'],
  };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));
  await writeFile(path.join(directory, 'cert.pem'), certificate.cert);
  await writeFile(path.join(directory, 'key.pem'), certificate.key);

  const httpsPort = await getPort({ host: HOST });
  const server = spawn(
    executable,
    [
      ...['-logdir=.', 'server', '-dir=.', `-ip=${HOST}`, `-ip.bind=${HOST}`],
      ...['-master.telemetry=false', '-master.peers=none', '-master.volumeSizeLimitMB=64'],
      ...['-volume.max=32', '-volume.minFreeSpace=0', '-filer.localSocket=filer.sock'],
      ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-s3.localSocket=s3.sock'],
      ...[`-s3.port.https=${httpsPort}`, '-s3.cert.file=cert.pem', '-s3.key.file=key.pem'],
      ...(await allocatePortArguments()),
    ],
    { cwd: directory, stdio: 'ignore' },
  );
  const exit = once(server, 'exit');

  const location = { endpoint: `https://${HOST}:${httpsPort}`, region: 'us-east-1' };
  const s3 = { ...location, ...credentials, bucket: 'photos', ca: certificate.ca };
  const client = new S3Client({
    ...location,
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
    requestHandler: { httpsAgent: new Agent({ ca: certificate.ca }) },
  });
  async function close(): Promise<void> {
    server.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  try {
    await startupRetry.execute(() => client.send(new CreateBucketCommand({ Bucket: s3.bucket })));
    // A new master admits one write and then holds the next until it has created its volumes.
    for (const Key of ['probe-1', 'probe-2']) {
      const object = { Bucket: s3.bucket, Key };
      await startupRetry.execute(() => client.send(new PutObjectCommand({ ...object, Body: Key })));
      await client.send(new DeleteObjectCommand(object));
    }
  } catch (error) {
    await close();
    throw error;
  }
  return {
    s3,
    close,
    async listFileNames() {
      const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket: s3.bucket }));
      return Contents.flatMap((object) => object.Key ?? []);
    },
  };
}
