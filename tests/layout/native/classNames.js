import { execFileSync } from 'node:child_process';

import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

/** Under jest NativeWind ignores `className`. This compiles and applies it as Metro's bundle does. */
export function applyClassNames() {
  const command = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS, BROWSERSLIST: 'last 1 version' };
  const css = execFileSync(process.execPath, command, { env, stdio: 'pipe' });

  StyleSheet.registerCompiled(cssToReactNativeRuntime(css.toString(), { inlineRem: 16 }));
  require('react-native-css-interop/dist/runtime/components');
}
