import { boxOf, pointIn } from '../native/geometry';
import { lineText } from '../native/paragraph';
import { viewsIn } from '../native/viewTree';
import { viewsInFront } from './inFront';

const MONTH_ID = /^month-(\d{4})-(\d\d)$/;
const DIGIT_EMS = 0.7;

// Frames are rounded to pixels, so numbers in separate views can differ by one.
const MOST_DRIFT = 0.6;

/** Each number that a month shows, and how far below the middle of its row it stands. */
function numbersIn(month) {
  const [, year, monthOfYear] = month.props.testID.match(MONTH_ID).map(Number);
  const { top, bottom } = boxOf(month);
  const rowHeight = (bottom - top) / new Date(Date.UTC(year, monthOfYear, 0)).getUTCDate();

  return viewsIn(month)
    .filter(({ props }) => props.testID === 'day-numbers')
    .flatMap((text) =>
      text.paragraph.lines.map((line) => ({ text, line, day: parseInt(lineText(line)) }))
    )
    .filter(({ day }) => day > 0)
    .map(({ text, line, day }) => ({
      day,
      drop: pointIn(boxOf(text, line)).y - (top + (day - 0.5) * rowHeight),
      mostDrop: (rowHeight - line.pieces[0].style.fontSize * DIGIT_EMS) / 2
    }));
}

/** The first number in each month that leaves its row, or has drifted from where the first stands. */
export function dayNumberFaults(display) {
  const months = viewsInFront(display).filter(({ props }) => MONTH_ID.test(props.testID));
  const numbered = months.map((month) => [month.props.testID, numbersIn(month)]);
  if (months.length > 0 && numbered.every(([, numbers]) => numbers.length === 0)) {
    return ['no month has day numbers'];
  }

  return numbered.flatMap(([id, numbers]) => {
    const stray = numbers.find(
      ({ drop, mostDrop }) =>
        Math.abs(drop) > mostDrop || Math.abs(drop - numbers[0].drop) > MOST_DRIFT
    );
    return stray ? `${stray.day} is off its row in ${id}` : [];
  });
}
