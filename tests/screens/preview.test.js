import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { gameFiles, sessionOf } from '../support/play';
import { find, renderEditor, setAppState, tap } from './support/app';

const reaches = (workspace, state) =>
  waitFor(() => expect(sessionOf(workspace)?.state).toBe(state));
const leavesPreview = () =>
  waitFor(() => expect(screen.queryByLabelText('Preview options')).toBeNull());

async function run(...lines) {
  const script = `extends Node2D\nfunc _ready():\n\t${lines.join('\n\t')}\n`;
  const editor = await renderEditor(gameFiles(script), { engine: true, unlocked: true });
  await tap('Run');
  return editor;
}

test('the game pauses in the background, and going back only stops it', async () => {
  const { workspace, services } = await run('print("hello")');
  await reaches(workspace, 'running');
  await tap('Errors and output');
  await find('hello');

  const setPaused = jest.spyOn(services.engine, 'setPaused');
  await setAppState('background');
  await waitFor(() => expect(setPaused).toHaveBeenLastCalledWith(true));
  await setAppState('active');
  await waitFor(() => expect(setPaused).toHaveBeenLastCalledWith(false));

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await tap('Stop');
  await reaches(workspace, 'ended');
  await leavesPreview();
  expect(services.editor.store.getState().workspace).toBe(workspace);
});

test('a crash shows its last error, which leads to its line', async () => {
  const { workspace } = await run('push_error("last words")', 'OS.crash("on purpose")');
  await find('The run failed');
  await tap('Error: last words (main.gd:3)');
  await waitFor(() => expect(screen.queryByText('The run failed')).toBeNull());
  expect(workspace.tabs.store.getState()).toMatchObject({
    mode: 'script',
    textPath: 'res://main.gd',
  });
});

test('a project whose folder is taken away during a run closes, with its dialogs', async () => {
  const { workspace, services } = await run('pass');
  await reaches(workspace, 'running');
  await tap('Preview options');
  await setAppState('background');
  await services.files.move(workspace.project.folderPath, 'Projects/Moved');
  await setAppState('active');
  await find(/was closed: its folder was moved/);
  await tap('OK');
  await find('Untrusted');
  expect(sessionOf(workspace).state).toBe('ended');
});
