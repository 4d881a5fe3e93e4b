import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];
const EXTENSIONS = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS];

/** Runs the worklets Babel plugin, as Metro does, on the app and on react-native-reorderable-list. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [
          /^(?!.*node_modules).*\.tsx?$/,
          /node_modules\/react-native-reorderable-list\/.*\.js$/,
        ],
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PROJECT_DIRECTORY,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { plugins: [createWorkletsPlugin()], resolve: { extensions: EXTENSIONS } },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
