import { RuleTester } from 'eslint';

import rule from '../../scripts/worklet-calls';

const IMPORTS = `
  import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
  import { clamp } from './numbers';`;

const inHook = (body) => `${IMPORTS} function useThing(offset, onDone, dates) { ${body} }`;
const refused = (body) => ({ code: inHook(body), errors: [{ messageId: 'plain' }] });

new RuleTester().run('a worklet', rule, {
  valid: [
    'onDone(clamp(1));',
    'useAnimatedStyle(() => ({ top: Math.round(offset.get()) }));',
    "pan.onEnd(() => { 'worklet'; offset.set(withTiming(0, {}, () => scheduleOnRN(onDone))); });",
    "function half(x) { 'worklet'; return x / 2; } useAnimatedStyle(() => half(1));"
  ].map(inHook),

  invalid: [
    'useAnimatedStyle(() => ({ top: clamp(offset.get()) }));',
    "pan.onEnd(() => { 'worklet'; onDone(); });",
    "pan.onEnd(() => { 'worklet'; dates.month(1); });",
    'withTiming(0, {}, () => onDone());'
  ].map(refused)
});
