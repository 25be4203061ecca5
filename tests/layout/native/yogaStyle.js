import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap
} from 'yoga-layout/load';

const pascalCase = (name) => name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

const NUMBERS = [
  'width',
  'height',
  'minWidth',
  'minHeight',
  'maxWidth',
  'maxHeight',
  'aspectRatio',
  'flex',
  'flexGrow',
  'flexShrink',
  'flexBasis'
];
const KEYWORDS = {
  alignContent: ['setAlignContent', Align],
  alignItems: ['setAlignItems', Align],
  alignSelf: ['setAlignSelf', Align],
  flexDirection: ['setFlexDirection', FlexDirection],
  flexWrap: ['setFlexWrap', { ...Wrap, Nowrap: Wrap.NoWrap }],
  justifyContent: ['setJustifyContent', Justify],
  overflow: ['setOverflow', Overflow],
  position: ['setPositionType', PositionType]
};
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const SIDES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];
const SUFFIXES = {
  '': Edge.All,
  Horizontal: Edge.Horizontal,
  Inline: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Block: Edge.Vertical,
  ...Object.fromEntries(SIDES.map((side) => [side, Edge[side]]))
};

const withFirst = (method, first) => (node, value) => node[method](first, value);

const SETTERS = Object.fromEntries([
  ...NUMBERS.map((key) => [key, (node, value) => node[`set${pascalCase(key)}`](value)]),
  ...Object.entries(KEYWORDS).map(([key, [method, keywords]]) => [
    key,
    (node, value) => node[method](keywords[pascalCase(value)])
  ]),
  ...Object.entries(GAPS).map(([key, gutter]) => [key, withFirst('setGap', gutter)]),
  ...SIDES.map((side) => [side.toLowerCase(), withFirst('setPosition', Edge[side])]),
  ...Object.entries(SUFFIXES).flatMap(([suffix, edge]) => [
    [`margin${suffix}`, withFirst('setMargin', edge)],
    [`padding${suffix}`, withFirst('setPadding', edge)],
    [`inset${suffix}`, withFirst('setPosition', edge)],
    [`border${suffix}Width`, withFirst('setBorder', edge)]
  ])
]);

/** Gives a Yoga node the parts of a React Native style that affect layout. */
export function applyStyle(node, style) {
  for (const key in style) {
    if (style[key] !== undefined && style[key] !== null) SETTERS[key]?.(node, style[key]);
  }
}
