import { screen } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { plan } from '../support/plans.mjs';
import { disk } from './memoryFiles';
import { get, has, launch, press } from './phoneDriver';

const TITLE = '<b>R&D</b> "ñ" 🎸';
const PDF = 'file:///cache/Print/made.pdf';

async function openShare() {
  captureRef.mockImplementation(async () => {
    disk.set('file:///tmp/shot.png', 'png');
    return Platform.OS === 'ios' ? '/tmp/shot.png' : 'file:///tmp/shot.png';
  });
  printToFileAsync.mockImplementation(async () => disk.set(PDF, 'pdf') && { uri: PDF });
  await launch([plan(TITLE, '07-01', '07-25')]);
  await press('menu', 'open-share');
}

test.each([2, 2.75, 3])('a Story is 1080×1920 at density %d', async (density) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  await openShare();
  await press('share');

  const { width, height, format } = captureRef.mock.lastCall[1];
  const pixelsPerUnit = Platform.OS === 'ios' ? density : 1;
  expect([width * pixelsPerUnit, height * pixelsPerUnit, format]).toEqual([
    expect.closeTo(1080),
    expect.closeTo(1920),
    'png'
  ]);
  expect(StyleSheet.flatten(get('poster-preview').props.style).width * density).toBeCloseTo(1080);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/outbox/yearly-planner-2027-story.png', {
    mimeType: 'image/png',
    UTI: 'public.png'
  });
});

test("the captured view holds a title's own characters", async () => {
  await openShare();
  const spans = screen.UNSAFE_queryAllByType('RNSVGTSpan');
  expect(spans.map(({ props }) => props.content).join('')).toContain(TITLE);
});

test.each([
  ['a4', 842, 595],
  ['letter', 792, 612]
])('%s is shared as a landscape PDF with everything inline', async (format, width, height) => {
  await openShare();
  await press(`format-${format}`, 'share');

  const [options] = printToFileAsync.mock.lastCall;
  expect(options).toMatchObject({
    width,
    height,
    margins: { left: 0, top: 0, right: 0, bottom: 0 },
    textZoom: 100
  });
  expect(options.html.replace(/<\/?tspan[^>]*>/g, '')).toContain(
    '&lt;b&gt;R&amp;D&lt;/b&gt; "ñ" 🎸'
  );
  expect(options.html).not.toMatch(/(src|href)=|url\((?!data:)/);
  expect(shareAsync).toHaveBeenCalledWith(
    `file:///cache/outbox/yearly-planner-2027-${format}.pdf`,
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }
  );
});

test('Print hands over the finished PDF, and only a real failure gives a toast', async () => {
  await openShare();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('print');
  expect(printAsync).toHaveBeenCalledWith({ uri: PDF, orientation: 'landscape' });
  expect(has('toast')).toBe(false);

  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await press('print');
  expect(get('toast')).toHaveTextContent(/couldn’t be shared or printed/);
});

test('shared files are cleared at the next launch', async () => {
  disk.set('file:///cache/outbox/old.png', 'png');
  await launch();
  expect([...disk.keys()]).toEqual([]);
});
