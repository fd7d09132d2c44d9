import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'build/main.js',
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The contracts workspace is TypeScript source, so it must be bundled.
  external: Object.keys(dependencies).filter(
    name => name !== '@afterdial/contracts',
  ),
});
