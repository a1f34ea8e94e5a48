import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, it } from 'vitest';
import { createTemporaryDirectory } from '../../testing/temporary-directory';
import { ensureDevCertificate } from '../dev-certificate';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const API_URL = 'https://api.tabelou.test:8443';
const PINS = [1, 2].map((byte) => Buffer.alloc(32, byte).toString('base64'));
const SYSTEM_ANCHORS = '<trust-anchors><certificates src="system"/></trust-anchors>';
const RELEASE_BASE_CONFIG = `<base-config cleartextTrafficPermitted="false">${SYSTEM_ANCHORS}</base-config>`;
const directory = createTemporaryDirectory();
const cacheDirectory = createTemporaryDirectory();

/** Copies both Expo projects, because `expo prebuild` writes into the one that it runs in. */
function copyProject(projectName, settings) {
  const rootDirectory = mkdtempSync(path.join(directory, 'copy-'));
  for (const name of ['mobile', 'dev/mobile']) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(rootDirectory, name), {
      recursive: true,
      filter: (source) => !/^(node_modules|android|ios|dist|\..*)$/.test(path.basename(source)),
    });
  }
  for (const name of ['node_modules', 'mobile/node_modules', 'dev/mobile/node_modules']) {
    symlinkSync(path.join(REPOSITORY_DIRECTORY, name), path.join(rootDirectory, name));
  }
  const cwd = path.join(rootDirectory, projectName);
  // Resizing the icons takes most of a prebuild's time, so the copies share Expo's image cache.
  symlinkSync(cacheDirectory, path.join(cwd, '.expo'));
  const stateDirectory = path.join(rootDirectory, '.dev');
  const env = {
    PATH: process.env.PATH,
    HOME: rootDirectory,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...settings,
  };
  const runExpo = (...args) =>
    promisify(execFile)(path.join(rootDirectory, 'node_modules/.bin/expo'), args, { cwd, env });
  const readFile = (file) => readFileSync(path.join(cwd, file), 'utf8');
  const readXml = (file) => readFile(file).replace(/>\s+</g, '><').trim();
  return {
    stateDirectory,
    readFile,
    readXml,
    hasFile: (file) => existsSync(path.join(cwd, file)),
    readNetworkConfig: (sourceSet) =>
      readXml(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`),
    runPrebuild: () => runExpo('prebuild', '--no-install'),
    async introspectConfig() {
      const { stdout } = await runExpo('config', '--type', 'introspect', '--json');
      return JSON.parse(stdout)._internal.modResults;
    },
  };
}

describe('the generated native projects', { timeout: 240_000 }, () => {
  it('block cleartext, user CAs and backups without pins', async ({ expect }) => {
    const project = copyProject('mobile', { EXPO_PUBLIC_API_URL: API_URL });
    const { ios, android } = await project.introspectConfig();
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:networkSecurityConfig': '@xml/network_security_config',
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });

    await project.runPrebuild();
    expect(project.readNetworkConfig('main')).toBe(
      `<network-security-config>${RELEASE_BASE_CONFIG}</network-security-config>`,
    );
    expect(project.readXml('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:networkSecurityConfig="@xml/network_security_config"',
    );
    expect(project.readXml('ios/Tabelou/Info.plist')).toContain(
      '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
  });

  it("pin the API's host on both platforms", async ({ expect }) => {
    const project = copyProject('mobile', {
      EXPO_PUBLIC_API_URL: API_URL,
      TLS_PUBLIC_KEY_PINS: PINS.join(', '),
    });
    const identities = PINS.map((pin) => ({ 'SPKI-SHA256-BASE64': pin }));
    expect((await project.introspectConfig()).ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSPinnedDomains: { 'api.tabelou.test': { NSPinnedLeafIdentities: identities } },
    });

    await project.runPrebuild();
    const pinElements = PINS.map((pin) => `<pin digest="SHA-256">${pin}</pin>`).join('');
    expect(project.readNetworkConfig('main')).toBe(
      `<network-security-config>${RELEASE_BASE_CONFIG}<domain-config>` +
        `<domain includeSubdomains="false">api.tabelou.test</domain><pin-set>${pinElements}</pin-set>` +
        '</domain-config></network-security-config>',
    );
    for (const pin of PINS) expect(project.readXml('ios/Tabelou/Info.plist')).toContain(pin);
  });

  it("trust the dev CA and reach Metro only in the dev project's debug builds", async ({
    expect,
  }) => {
    const project = copyProject('dev/mobile', { EXPO_PUBLIC_API_URL: API_URL });
    const { ca } = await ensureDevCertificate(project.stateDirectory);
    expect((await project.introspectConfig()).ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });

    await project.runPrebuild();
    expect(project.readNetworkConfig('debug')).toBe(
      `<network-security-config><base-config cleartextTrafficPermitted="true">${SYSTEM_ANCHORS}</base-config>` +
        '<debug-overrides><trust-anchors><certificates src="@raw/debug_ca"/></trust-anchors></debug-overrides>' +
        '</network-security-config>',
    );
    expect(project.readFile('android/app/src/debug/res/raw/debug_ca.pem')).toBe(ca);
    expect(project.readNetworkConfig('main')).toBe(
      `<network-security-config>${RELEASE_BASE_CONFIG}</network-security-config>`,
    );
    expect(project.hasFile('android/app/src/main/res/raw/debug_ca.pem')).toBe(false);
  });

  it.for([
    ['no API address', undefined, '', 'EXPO_PUBLIC_API_URL is missing'],
    ['an HTTP address', 'http://api.tabelou.test', '', "set it to the API's https:// URL"],
    ['a pin that is its own backup', API_URL, `${PINS[0]},${PINS[0]}`, 'add a backup pin'],
    ['a malformed pin', API_URL, `${PINS[0]},sha256/${PINS[1]}`, 'TLS_PUBLIC_KEY_PINS is invalid'],
  ])('are not generated with %s', async ([, apiUrl, pins, message], { expect }) => {
    const project = copyProject('mobile', {
      EXPO_PUBLIC_API_URL: apiUrl,
      TLS_PUBLIC_KEY_PINS: pins,
    });
    await expect(project.runPrebuild()).rejects.toThrow(message);
  });
});
