import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { appStore } from '@/platform/keyValue';

import App from '../../app/App';
import { disk } from './memoryFiles';

export const get = (testID) => screen.getAllByTestId(testID, { includeHiddenElements: true }).pop();
export const has = (testID) =>
  screen.queryAllByTestId(testID, { includeHiddenElements: true }).length > 0;

const storePlans = (plans) => appStore.set('plans', JSON.stringify({ version: 1, plans }));
export const storedPlans = () => JSON.parse(appStore.getString('plans') ?? '{"plans":[]}').plans;

/** Lets promises and animations finish, and gives a size to whatever waits for one. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(300));
  for (const view of screen.queryAllByTestId('measured', { includeHiddenElements: true })) {
    act(() => view.props.onLayout({ nativeEvent: { layout: { width: 390, height: 700 } } }));
  }
  await act(() => jest.advanceTimersByTimeAsync(300));
}

export async function launch(plans) {
  if (plans) storePlans(plans);
  render(<App />);
  await settle();
}

export async function press(...testIDs) {
  for (const testID of testIDs) {
    fireEvent.press(get(testID));
    await settle();
  }
}

export async function fillDraft(title) {
  await press('add-plan', 'pick-2027-01-12', 'pick-2027-01-14');
  fireEvent.changeText(get('plan-title'), title);
}

export async function importFile(text) {
  const uri = 'file:///cache/DocumentPicker/picked';
  disk.set(uri, text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  await press('menu', 'import-backup');
}
