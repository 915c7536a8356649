import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
// React Native libraries ship their browser builds as `.web.js`, with JSX in `.js`.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

/** Reanimated's hooks need the worklets Babel transform in a browser too. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules.*\.js$/,
      code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/,
    },
    handler: async (source, filename) => {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code: result?.code ?? source, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
  publicDir: path.join(PROJECT_DIRECTORY, 'src/assets'),
  logLevel: 'error',
  plugins: [react({exclude: /node_modules|\.cache/}), workletsPlugin],
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {
    extensions,
    tsconfigPaths: true,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  worker: {
    format: 'es',
    // SQLite requests its WebAssembly file by a fixed name.
    rolldownOptions: {output: {assetFileNames: 'assets/[name][extname]'}},
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, '.cache/preview', mode),
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
}));
