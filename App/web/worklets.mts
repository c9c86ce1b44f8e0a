import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Reanimated learns from this Babel plugin what an animation depends on. Without it nothing moves. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /(@gorhom\/bottom-sheet|\/App\/app)\/.*\.[jt]sx?$/,
      code: /['"](worklet|react-native-(reanimated|gesture-handler))['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        // The dev server's scan for dependencies hands in TypeScript as it is written.
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
        sourceMaps: true,
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});
