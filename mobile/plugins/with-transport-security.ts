/// <reference types="node" />
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface TransportSecurityProps {
  apiUrl: string | undefined;
  /** Base64 SHA-256 hashes of the API's own public keys: none, or the current one and a backup. */
  pins: string[];
  /** A CA for debug builds to trust. It also lets iOS reach Metro on the local network. */
  debugCaFile?: string;
}

interface TransportPolicy extends Omit<TransportSecurityProps, 'apiUrl'> {
  apiHost: string;
}

const PIN_PATTERN = /^[A-Za-z0-9+/]{43}=$/;
const NETWORK_CONFIG_NAME = 'network_security_config';
const DEBUG_CA_NAME = 'debug_ca';
/** Gradle packages these source sets' resources, in place of `main`'s, in no release build. */
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

function parsePolicy({ apiUrl = '', pins, debugCaFile }: TransportSecurityProps): TransportPolicy {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is ${apiUrl || 'missing'}: set it to the API's https:// URL.`,
    );
  }
  const uniquePins = [...new Set(pins.map((pin) => pin.trim()))];
  if (!uniquePins.every((pin) => PIN_PATTERN.test(pin))) {
    throw new Error(
      'TLS_PUBLIC_KEY_PINS is invalid: each pin is a base64 SHA-256 hash of 44 characters.',
    );
  }
  if (uniquePins.length === 1) {
    throw new Error(
      'TLS_PUBLIC_KEY_PINS has one pin: add a backup pin, or a key change locks every user out.',
    );
  }
  return { apiHost: new URL(apiUrl).hostname, pins: uniquePins, debugCaFile };
}

const withAppTransportSecurity: ConfigPlugin<TransportPolicy> = (config, policy) =>
  withInfoPlist(config, (modConfig) => {
    const identities = policy.pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin }));
    // Replaced rather than merged, because Expo's template allows local networking.
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      ...(policy.debugCaFile ? { NSAllowsLocalNetworking: true } : {}),
      ...(identities.length > 0 && {
        NSPinnedDomains: { [policy.apiHost]: { NSPinnedLeafIdentities: identities } },
      }),
    };
    return modConfig;
  });

function buildNetworkConfig(
  { apiHost, pins, debugCaFile }: TransportPolicy,
  isDebug: boolean,
): XML.XMLObject {
  const pinElements = pins.map((pin) => ({ $: { digest: 'SHA-256' }, _: pin }));
  const debugAnchors = { certificates: { $: { src: `@raw/${DEBUG_CA_NAME}` } } };
  return {
    'network-security-config': {
      'base-config': {
        // Metro serves a debug build's bundle over HTTP.
        $: { cleartextTrafficPermitted: String(isDebug) },
        'trust-anchors': { certificates: { $: { src: 'system' } } },
      },
      ...(pins.length > 0 && {
        'domain-config': {
          domain: { $: { includeSubdomains: 'false' }, _: apiHost },
          'pin-set': { pin: pinElements },
        },
      }),
      ...(isDebug && debugCaFile ? { 'debug-overrides': { 'trust-anchors': debugAnchors } } : {}),
    },
  };
}

async function writeAndroidResources(
  androidDirectory: string,
  policy: TransportPolicy,
): Promise<void> {
  const { debugCaFile } = policy;
  if (debugCaFile && !existsSync(debugCaFile)) {
    throw new Error(`debugCaFile ${debugCaFile} is missing: run \`npm run dev:server\` first.`);
  }
  for (const sourceSet of ['main', ...DEBUG_SOURCE_SETS]) {
    const isDebug = DEBUG_SOURCE_SETS.includes(sourceSet);
    const resourceDirectory = path.join(androidDirectory, 'app/src', sourceSet, 'res');
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, `xml/${NETWORK_CONFIG_NAME}.xml`),
      xml: buildNetworkConfig(policy, isDebug),
    });
    if (isDebug && debugCaFile) {
      await cp(debugCaFile, path.join(resourceDirectory, `raw/${DEBUG_CA_NAME}.pem`));
    }
  }
}

const withNetworkSecurityConfig: ConfigPlugin<TransportPolicy> = (config, policy) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${NETWORK_CONFIG_NAME}`;
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      await writeAndroidResources(modConfig.modRequest.platformProjectRoot, policy);
      return modConfig;
    },
  ]);
};

/** Blocks cleartext and user-installed Android CAs in release builds, and pins the API's keys. */
const withTransportSecurity: ConfigPlugin<TransportSecurityProps> = (config, props) => {
  const policy = parsePolicy(props);
  // This stops cloud backups. expo-secure-store's plugin keeps the token out of device transfers.
  config.android = { ...config.android, allowBackup: false };
  return withNetworkSecurityConfig(withAppTransportSecurity(config, policy), policy);
};

export default withTransportSecurity;
