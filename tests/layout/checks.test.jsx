import { Platform, Pressable, ScrollView, Text, TextInput, View } from 'react-native';

import { FONTS } from '@/lib/theme';
import { sequence } from '@/utils/numbers';

import { faultsOn } from './checks';
import { PHONES } from './devices';
import { show } from './phone';

const PHONE = PHONES.at(-1);
const TYPE = { fontFamily: FONTS.bold, fontSize: 16 };
const SENTENCE = 'Birthdays leave their day free';

const place = (style) => ({
  position: 'absolute',
  left: 20,
  top: 200,
  width: 100,
  height: 44,
  ...style
});
const Button = (style) => <Pressable testID="button" style={place(style)} />;
const Box = ({ children, ...style }) => <View style={place(style)}>{children}</View>;

function Month({ rowHeight, lineHeight = rowHeight, top = 0 }) {
  return (
    <View testID="month-2027-01" style={place({ top: 80, height: rowHeight * 31 })}>
      <Text testID="day-numbers" style={{ ...TYPE, position: 'absolute', top, lineHeight }}>
        {sequence(1, 31).join('\n')}
      </Text>
    </View>
  );
}

const faultsIn = async (element) => faultsOn((await show(PHONE, element)).display);

test("NativeWind's classes lay a view out", async () => {
  const phone = await show(
    PHONE,
    <View className="flex-row justify-center p-4">
      <View testID="square" className="h-11 w-11" />
    </View>
  );
  const { right, top, bottom } = phone.box('square');
  expect([right, top, bottom]).toEqual(
    [PHONE.width / 2 + 22, 16, 60].map((at) => expect.closeTo(at, 0))
  );
});

test.each([
  ['is off the screen', <Button left={PHONE.width - 50} />],
  ['is under the notch', <Button top={PHONE.top - 10} />],
  ['is under the bottom bar', <Button top={PHONE.height - 50} />],
  [
    'is cut off',
    <Box overflow="hidden">
      <Button top={20} left={0} />
    </Box>
  ],
  [
    'is covered by veil',
    <>
      <Button />
      <View testID="veil" style={place()} />
    </>
  ]
])('a control that %s is found', async (fault, element) => {
  expect(await faultsIn(element)).toEqual([`button ${fault}`]);
});

test('a control under the keyboard is found', async () => {
  const phone = await show(
    PHONE,
    <>
      <TextInput testID="field" style={place()} />
      <Button top={PHONE.height - 200} />
    </>
  );
  expect(faultsOn(phone.display)).toEqual([]);
  await phone.tap('field');
  expect(faultsOn(phone.display)).toEqual(['button is under the keyboard']);
});

test.each([
  [PHONE.bottom, []],
  [0, ['button is under the bottom bar']]
])('the last control of a list with %d below it gives %j', async (paddingBottom, faults) => {
  const list = (
    <ScrollView contentContainerStyle={{ paddingTop: 2000, paddingBottom }}>
      <Button position="relative" top={0} />
    </ScrollView>
  );
  expect(await faultsIn(list)).toEqual(faults);
});

test.each([
  [
    'ends in an ellipsis',
    <Text numberOfLines={1} style={[TYPE, place()]}>
      {SENTENCE}
    </Text>
  ],
  [
    'breaks inside a word',
    <Text style={[TYPE, place({ width: 40, height: 400 })]}>{SENTENCE}</Text>
  ],
  ['is clipped', <Text style={[TYPE, place()]}>{SENTENCE}</Text>],
  [
    'is clipped',
    <Box overflow="hidden">
      <Text style={[TYPE, { width: 300 }]}>{SENTENCE}</Text>
    </Box>
  ]
])('text that %s is found', async (fault, element) => {
  expect(await faultsIn(element)).toEqual([`"${SENTENCE}" ${fault}`]);
});

test.each([
  ['level', { rowHeight: 20 }, []],
  ['drifting', { rowHeight: 20, lineHeight: 20.2 }, [expect.stringMatching(/^\d is off its row/)]],
  ['a row low', { rowHeight: 20, top: 20 }, ['1 is off its row in month-2027-01']]
])('day numbers that are %s', async (_, month, faults) => {
  expect(await faultsIn(<Month {...month} />)).toEqual(faults);
});

test('rows that are not whole pixels lose their numbers on Android alone', async () => {
  const faults = await faultsIn(<Month rowHeight={20 + 0.2 / PHONE.density} />);
  expect(faults).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
