import { createHash, createPrivateKey, KeyObject, randomUUID, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';
import * as x509 from '@peculiar/x509';
import { addDays, addYears, subDays } from 'date-fns';

/** PEM text, in the shape that Node's TLS options take. */
export interface Certificate {
  cert: string;
  key: string;
}

interface CertificateOptions {
  /** Host names and IP addresses. */
  hosts: string[];
  notBefore?: Date;
  notAfter?: Date;
  keyType?: keyof typeof KEY_ALGORITHMS;
}

const KEY_ALGORITHMS = {
  ec: { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' },
  rsa: {
    name: 'RSASSA-PKCS1-v1_5',
    modulusLength: 2048,
    publicExponent: new Uint8Array([1, 0, 1]),
    hash: 'SHA-256',
  },
};

function exportPrivateKey(key: webcrypto.CryptoKey): string {
  return KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }).toString();
}

export async function createCertificateAuthority(): Promise<Certificate> {
  const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHMS.ec, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: `CN=Tabelou development CA ${randomUUID().slice(0, 8)}`,
    notBefore: subDays(new Date(), 1),
    notAfter: addYears(new Date(), 10),
    keys,
    signingAlgorithm: KEY_ALGORITHMS.ec,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return { cert: `${certificate.toString('pem')}\n`, key: exportPrivateKey(keys.privateKey) };
}

/** Issues a server certificate, by default valid from yesterday for 90 days. */
export async function issueCertificate(
  authority: Certificate,
  options: CertificateOptions,
): Promise<Certificate> {
  const { hosts, keyType = 'ec', notAfter = addDays(new Date(), 89) } = options;
  const issuer = new x509.X509Certificate(authority.cert);
  const issuerKey = createPrivateKey(authority.key).export({ type: 'pkcs8', format: 'der' });
  const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHMS[keyType], true, [
    'sign',
    'verify',
  ]);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${hosts[0]}`,
    issuer: issuer.subject,
    notBefore: options.notBefore ?? subDays(Math.min(Date.now(), notAfter.getTime()), 1),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: await webcrypto.subtle.importKey('pkcs8', issuerKey, KEY_ALGORITHMS.ec, false, [
      'sign',
    ]),
    signingAlgorithm: KEY_ALGORITHMS.ec,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        hosts.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return { cert: `${certificate.toString('pem')}\n`, key: exportPrivateKey(keys.privateKey) };
}

/** The base64 SHA-256 of a certificate's public key: the form of a pin and of Chromium's allowlist. */
export function getSpkiHash(cert: string): string {
  const { rawData } = new x509.X509Certificate(cert).publicKey;
  return createHash('sha256').update(Buffer.from(rawData)).digest('base64');
}
