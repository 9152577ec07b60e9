import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { largeSceneProject } from '../../tools/bench/large-scene';
import { fixture } from '../support/workspace';
import { find, renderEditor, tap } from './support/app';

const tree = () => within(screen.getByLabelText('Scene tree'));

test('a scene of 10,000 nodes draws only the rows near the screen, and filters to any', async () => {
  await renderEditor(largeSceneProject(10000, 100));
  await find('Item1');
  expect(tree().getAllByText(/^Item\d+$/).length).toBeLessThan(50);
  await tap('Filter');
  fireEvent.changeText(await find('Filter nodes'), 'item9876');
  expect(
    tree()
      .getAllByText(/^[A-Z]/)
      .map((text) => text.props.children),
  ).toEqual(['Main', 'Branch98', 'Item9876']);
});

test('a node is selected with a tick, added to, marked unsaved and undone', async () => {
  const { services } = await renderEditor(fixture('cases/node-paths'));
  await tap('Hero');
  expect(services.haptics.tick).toHaveBeenCalled();
  await tap('Add Node');
  await tap('Sprite2D');
  await find('world, unsaved');
  expect(tree().getByLabelText('Sprite2D')).toBeSelected();
  await tap('Undo');
  await waitFor(() => expect(tree().getByLabelText('Hero')).toBeSelected());
  expect(screen.queryByLabelText('world, unsaved')).toBeNull();
});

test('a merge conflict is named by its line, with a button that opens the text there', async () => {
  const { workspace } = await renderEditor(fixture('cases/text-forms'));
  await act(() => workspace.open('res://conflict.tscn'));
  await find('Merge conflict at line 4');
  await tap('Open as Text');
  await find('conflict.tscn');
  const { buffer, store } = workspace.scripts.editorFor('res://conflict.tscn');
  await waitFor(() => expect(buffer.text.slice(store.getState().selection.start)).toMatch(/^<{7}/));
});
