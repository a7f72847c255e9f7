import { jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const { default: NATIVE_STYLES } = jest.requireActual(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
);
/** Part of `ParagraphTextStyle`, where native text ignores it on purpose. */
const IGNORED_STYLES = ['wordBreak'];

/** Lists what react-native-web accepts in the mounted tree, but does not work on Fabric. */
export function findWebOnlyUsage(): string[] {
  const hostNodes = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
  return hostNodes.flatMap((node) =>
    [
      ...findUnknownStyles(node),
      ...findTextOutsideText(node),
      ...findFractionalValues(node),
      ...findBlockedScrollViews(node),
    ].map((problem) => `${node.type}: ${problem}`),
  );
}

function findUnknownStyles({ props }): string[] {
  return Object.keys(StyleSheet.flatten(props.style) ?? {})
    .filter((name) => !(name in NATIVE_STYLES) && !IGNORED_STYLES.includes(name))
    .map((name) => `unknown style "${name}"`);
}

function findTextOutsideText({ type, children }): string[] {
  if (type === 'Text') return [];
  return children.filter((child) => typeof child === 'string').map((text) => `text "${text}" outside a Text`);
}

function findFractionalValues({ props }): string[] {
  return ['aria-valuemin', 'aria-valuemax', 'aria-valuenow']
    .filter((name) => !Number.isInteger(props[name] ?? 0))
    .map((name) => `${name} ${props[name]} is not an integer`);
}

/** A native scroll view cannot be dragged while one of its ancestors is the touch responder. */
function findBlockedScrollViews(node): string[] {
  const isPressable = node.props.onClick !== undefined && node.props.onStartShouldSetResponder?.();
  if (!isPressable) return [];
  return node.findAllByType('RCTScrollView').map(() => 'a scroll view inside a Pressable');
}
