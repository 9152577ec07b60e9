import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { sceneUsing } from '../support/project-files';
import { find, renderEditor, setAppState, tap } from './support/app';

const PROJECT = {
  'project.godot': 'config_version=5\n\n[application]\n\nrun/main_scene="res://main.tscn"\n',
  'main.tscn': sceneUsing('res://art/hero.svg'),
  'hero.gd': 'extends Node\n',
  'hero.gd.uid': 'uid://a1\n',
  'art/hero.svg': '<svg/>',
};

const dock = () => within(screen.getByTestId('files-dock'));
const type = async (label, text) => fireEvent.changeText(await find(label), text);

async function openDock() {
  const app = await renderEditor(PROJECT);
  await tap('Files');
  fireEvent(await screen.findByTestId('files-dock'), 'layout', {
    nativeEvent: { layout: { width: 260, height: 300 } },
  });
  return app;
}

/** Opens a row's menu as a screen reader does, and picks from it. */
async function choose(name, item) {
  const row = await dock().findByLabelText(name);
  await act(async () => void fireEvent(row, 'accessibilityAction'));
  await tap(item);
}

test('the dock marks the main scene, hides sidecars, searches and opens', async () => {
  const { workspace, services } = await openDock();
  expect(dock().getByText(/^Main scene · /)).toBeVisible();
  expect(dock().queryByText('hero.gd.uid')).toBeNull();

  await type('Find files', 'zzz');
  await find('No file matches “zzz”.');
  await type('Find files', 'hro');
  expect(dock().getByText('hero.svg')).toBeVisible();
  for (const name of ['File options', 'Filter by kind', 'Scripts']) await tap(name);
  expect(dock().queryByText('hero.svg')).toBeNull();

  await choose('hero.gd', 'Copy UID');
  expect(await services.clipboard.read()).toBe('uid://a1');
  await tap('hero.gd');
  await waitFor(() => expect(workspace.tabs.store.getState().textPath).toBe('res://hero.gd'));
});

test('a new scene gets a checked name, opens, and can be made the main one', async () => {
  const { onDisk, workspace } = await openDock();
  for (const name of ['New or add files', 'Scene', '3D scene']) await tap(name);
  await type('Name', 'MAIN');
  await find('main.tscn is already in this folder.');
  await type('Name', 'boss_room');
  for (const name of ['Folder', 'res://art', 'Create']) await tap(name);
  const path = 'res://art/boss_room.tscn';
  await waitFor(() => expect(workspace.tabs.store.getState().scenePath).toBe(path));
  expect(onDisk(path)).toContain('[node name="BossRoom" type="Node3D"]');

  await choose('boss_room.tscn', 'Set as main scene');
  await waitFor(() => expect(onDisk('res://project.godot')).toContain(`main_scene="${path}"`));
});

test('delete says what uses the files, and they come back from Recently deleted', async () => {
  const { workspace } = await openDock();
  await choose('art', 'Delete');
  await find('Still used by 1 file, which may break');
  await tap('Delete');
  await find('Deleted art');
  expect(await workspace.files.stat('res://art')).toBeNull();
  for (const name of ['File options', 'Recently deleted', 'Restore art']) await tap(name);
  await waitFor(() => expect(workspace.catalog.get('res://art/hero.svg')).toBeDefined());
});

test('adding asks about a clash, and names what is missing or cannot be loaded', async () => {
  const { onDisk, services } = await openDock();
  const pick = (name, text) => ({ name, size: 1, copyTo: (to) => services.files.write(to, text) });
  const model = pick('ship.gltf', '{"buffers":[{"uri":"ship.bin"}]}');
  services.pickers.pickFiles
    .mockResolvedValueOnce([pick('hero.svg', 'new'), pick('song.m4a', 'x'), model])
    .mockResolvedValueOnce([pick('ship.bin', 'mesh')]);

  for (const name of ['art', 'New or add files', 'From Files', 'Keep both']) await tap(name);
  await find('ship.gltf also needs ship.bin.');
  await find(/song\.m4a was left out.*Ogg Vorbis/);
  await tap('Pick missing files');
  await find('Added ship.bin');
  expect([onDisk('res://art/hero_2.svg'), onDisk('res://art/ship.bin')]).toEqual(['new', 'mesh']);
});

test('an image opens its details, and is added to the scene from there', async () => {
  const { workspace } = await openDock();
  for (const name of ['art', 'hero.svg']) await tap(name);
  await find('Used by 1 file');
  await tap('Add to scene');
  await waitFor(() => expect(workspace.scenes.selectedNodes()[0]?.type).toBe('Sprite2D'));
});

test('on return, a file changed on both sides is asked about and neither version is lost', async () => {
  const { onDisk, workspace } = await renderEditor(PROJECT);
  await act(() => workspace.open('res://hero.gd'));
  act(() => workspace.documents.setText('res://hero.gd', '# mine'));
  await workspace.files.write('res://hero.gd', '# theirs');
  await setAppState('active');
  await find('hero.gd was changed outside the app');
  await tap('Keep both');
  await waitFor(() => expect(workspace.documents.text('res://hero.gd')).toBe('# theirs'));
  expect(onDisk('res://hero_2.gd')).toBe('# mine');
});
