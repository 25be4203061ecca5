// An ESLint rule. A worklet that calls a plain function passes in a browser and in jest, and
// crashes a phone.

const WORKLET_LIBRARIES = ['react-native-reanimated', 'react-native-worklets'];
const SHARED_VALUE_METHODS = ['get', 'set', 'modify'];

// Reanimated's Babel plugin makes worklets of the functions passed to these.
const TAKES_WORKLETS =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|scheduleOnUI|runOnUI)$/;

function isWorklet(node) {
  if (!/Function/.test(node?.type)) return false;
  const isMarked = node.body.body?.[0]?.directive === 'worklet';
  return isMarked || TAKES_WORKLETS.test(node.parent.callee?.name ?? '');
}

function definitionOf(name, scope) {
  return scope && (scope.set.get(name)?.defs[0] ?? definitionOf(name, scope.upper));
}

function isSafe(definition, worklet) {
  // Without a definition it is a global, such as Math.
  if (!definition) return true;
  const { node, parent, name } = definition;
  const isLocal = name.range[0] >= worklet.range[0] && name.range[1] <= worklet.range[1];
  const isWorkletItself = definition.type !== 'Parameter' && isWorklet(node.init ?? node);
  return isLocal || isWorkletItself || WORKLET_LIBRARIES.includes(parent?.source?.value);
}

module.exports = {
  meta: {
    type: 'problem',
    messages: { plain: '`{{name}}` is not a worklet in this file. Hand over with scheduleOnRN.' }
  },

  create: ({ sourceCode, report }) => ({
    CallExpression(call) {
      const worklet = sourceCode.getAncestors(call).find(isWorklet);
      if (!worklet || SHARED_VALUE_METHODS.includes(call.callee.property?.name)) return;

      let root = call.callee;
      while (root.object) root = root.object;
      if (root.type !== 'Identifier') return;
      if (!isSafe(definitionOf(root.name, sourceCode.getScope(call)), worklet)) {
        report({ node: call, messageId: 'plain', data: { name: sourceCode.getText(call.callee) } });
      }
    }
  })
};
