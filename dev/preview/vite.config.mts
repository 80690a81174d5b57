/** Builds the browser entry. Its one mapping is the renderer, react-native-web. */

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const project = join(import.meta.dirname, '../..');

/** The libraries ship their own browser files. */
const endings = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...endings.map(ending => `.web${ending}`), ...endings];

/** Some React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated reads what a worklet closes over, which only its Babel plugin records. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [
        /^(?!.*node_modules).*\.tsx?$/,
        /react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/,
      ],
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
        presets: ['@babel/preset-typescript'],
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: join(project, 'dev/web'),
    cacheDir: join(project, '.cache/vite'),
    envDir: false,
    logLevel: 'warn',
    define,
    plugins: [worklets, react()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [worklets],
        transform: { define },
      },
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes, checks: { pluginTimings: false } },
    },
  };
});
