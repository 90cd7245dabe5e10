import { transformAsync } from '@babel/core';

const MAY_HOLD_WORKLETS =
  /\/app\/src\/.*\.tsx?$|\/(@gorhom\/bottom-sheet|react-native-(reanimated|gesture-handler|drawer-layout|keyboard-controller))\/.*\.js$/;

/** Runs Reanimated's Babel plugin, without which animated styles never update. */
export function worklets() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: MAY_HOLD_WORKLETS,
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
            ],
          ],
        });
        return { code, map };
      },
    },
  };
}
