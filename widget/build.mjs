import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { generateDtsBundle } from 'dts-bundle-generator';
import { build } from 'esbuild';

const MAX_GZIP_BYTES = 25_000;

process.chdir(fileURLToPath(new URL('.', import.meta.url)));
await rm('dist', { recursive: true, force: true });
await cp('static', 'dist', { recursive: true });

const common = {
  bundle: true,
  target: 'es2022',
  charset: 'utf8',
  // The contract's source rather than its CommonJS build, so that unused exports drop out.
  alias: { '@contact-center/contract': '../contract/src' },
};

const styles = await build({
  ...common,
  entryPoints: ['src/styles/index.css'],
  minify: true,
  write: false,
});
await build({
  ...common,
  entryPoints: ['src/embed.tsx'],
  outfile: 'dist/widget.js',
  minify: true,
  define: { WIDGET_STYLES: JSON.stringify(styles.outputFiles[0].text) },
});
await build({
  ...common,
  entryPoints: ['src/client/index.ts'],
  outfile: 'dist/chat-client.mjs',
  format: 'esm',
});
const [clientTypes] = generateDtsBundle([
  {
    filePath: 'src/client/index.ts',
    libraries: { inlinedLibraries: ['@contact-center/contract'] },
    output: { noBanner: true },
  },
]);
await writeFile('dist/chat-client.d.mts', clientTypes);

const gzipped = gzipSync(await readFile('dist/widget.js'), { level: 9 });
await writeFile('dist/widget.js.gz', gzipped);
if (gzipped.length > MAX_GZIP_BYTES) {
  throw new Error(`widget.js is ${gzipped.length} bytes gzipped; the limit is ${MAX_GZIP_BYTES}`);
}
