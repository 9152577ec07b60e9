import { act } from '@testing-library/react-native';
import { find, renderEditor, tap } from './support/app';

const SCRIPT = 'res://a.gd';

let mockIsBroken = false;
jest.mock('../../components/MenuDialog', () => () => {
  throw new Error('No menu today');
});
jest.mock('../../docks/files/QuickOpenButton', () => () => {
  if (mockIsBroken) throw new Error('No button today');
  return null;
});

async function renderEdited() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderEditor({ 'a.gd': 'extends Node\n' });
  await act(() => app.workspace.open(SCRIPT));
  act(() => app.workspace.documents.setText(SCRIPT, 'extends Timer\n'));
  const current = () => app.services.editor.store.getState().workspace;
  return { ...app, text: () => current().documents.text(SCRIPT) };
}

test('a dialog that cannot be drawn gives way to a message, over the same editor', async () => {
  const { text } = await renderEdited();
  await tap('Menu');
  await find('No menu today');
  await tap('OK');
  await find('Save');
  expect(text()).toBe('extends Timer\n');
});

test('a screen that cannot be drawn says so, and its unsaved edits come back', async () => {
  const { workspace, text } = await renderEdited();
  mockIsBroken = true;
  act(() => workspace.tabs.setMode('2d'));
  await find('No button today');
  mockIsBroken = false;
  await tap('Try Again');
  await tap(`Open ${workspace.project.name}`);
  await find('Unsaved edits came back: a.gd');
  expect(text()).toBe('extends Timer\n');
});
