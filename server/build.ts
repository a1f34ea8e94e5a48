import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/cli.ts', 'src/services/imports/reading/reader-process.ts'],
  // The page reader forks its entry point from the directory of the bundle that contains it.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The contract is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@tabelou/contract'),
  logLevel: 'info',
});
