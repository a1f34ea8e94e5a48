import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { coversHost, type CertificateFiles } from '@tabelou/server/core/server-certificate';
import { addDays } from 'date-fns';
import {
  createCertificateAuthority,
  getSpkiHash,
  issueCertificate,
  type Certificate,
} from './certificates';

export interface DevCertificate extends Certificate, CertificateFiles {
  ca: string;
  caFile: string;
  spkiHash: string;
}

const MIN_REMAINING_DAY_COUNT = 30;

function listLocalHosts(): string[] {
  const lanAddresses = Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return ['localhost', '127.0.0.1', '::1', ...lanAddresses];
}

async function readCertificate({
  certFile,
  keyFile,
}: CertificateFiles): Promise<Certificate | null> {
  if (!existsSync(certFile) || !existsSync(keyFile)) return null;
  return { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') };
}

export async function writeCertificate(
  { certFile, keyFile }: CertificateFiles,
  certificate: Certificate,
): Promise<Certificate> {
  await writeFile(keyFile, certificate.key, { mode: 0o600 });
  await writeFile(certFile, certificate.cert);
  return certificate;
}

function isReusable({ cert }: Certificate, authority: Certificate, hosts: string[]): boolean {
  const certificate = new X509Certificate(cert);
  return (
    certificate.verify(new X509Certificate(authority.cert).publicKey) &&
    new Date(certificate.validTo) > addDays(new Date(), MIN_REMAINING_DAY_COUNT) &&
    hosts.every((host) => coversHost(certificate, host))
  );
}

/**
 * Returns a certificate for this computer's loopback and LAN addresses and `extraHosts`. The CA is
 * created once, so a debug build that trusts it keeps working when the addresses change.
 */
export async function ensureDevCertificate(
  stateDirectory: string,
  extraHosts: string[] = [],
): Promise<DevCertificate> {
  await mkdir(stateDirectory, { recursive: true });
  const getFiles = (name: string): CertificateFiles => ({
    certFile: path.resolve(stateDirectory, `${name}.pem`),
    keyFile: path.resolve(stateDirectory, `${name}-key.pem`),
  });
  const authorityFiles = getFiles('ca');
  const authority =
    (await readCertificate(authorityFiles)) ??
    (await writeCertificate(authorityFiles, await createCertificateAuthority()));

  const files = getFiles('server');
  const hosts = [...new Set([...listLocalHosts(), ...extraHosts])];
  let certificate = await readCertificate(files);
  if (!certificate || !isReusable(certificate, authority, hosts)) {
    certificate = await writeCertificate(files, await issueCertificate(authority, { hosts }));
  }
  return {
    ...certificate,
    ...files,
    ca: authority.cert,
    caFile: authorityFiles.certFile,
    spkiHash: getSpkiHash(certificate.cert),
  };
}
