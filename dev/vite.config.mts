import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Third-party packages ship their own browser builds as `.web.js`. The app has no such files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const APP_SOURCE_PATTERN = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const LIBRARY_SOURCE_PATTERN = /node_modules\/react-native-(gesture-handler|reanimated)\/.*\.js$/;

/** Without this transform, Reanimated builds without an error and never animates. */
function compileWorklets(idPattern: RegExp): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: idPattern, code: /worklet|useAnimated/ },
      async handler(source, id) {
        const result = await transformAsync(source, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: JSON.stringify(result?.map) };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  plugins: [compileWorklets(APP_SOURCE_PATTERN), compileWorklets(LIBRARY_SOURCE_PATTERN), react()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [compileWorklets(LIBRARY_SOURCE_PATTERN)],
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
