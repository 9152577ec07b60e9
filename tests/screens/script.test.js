import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { find, renderEditor, setKeyboard, tap } from './support/app';

const FUNCTION = 'func step(delta: float) -> void:\n\tposition += Vector2(1, 2) * delta # on\n';
const hidden = { includeHiddenElements: true };

const code = () => screen.getByLabelText('Code');
const toolbar = () => within(screen.getByLabelText('Keyboard toolbar'));
const spanCount = () => screen.getByTestId('code-lines', hidden).findAllByType('Text').length;

async function openScript(workspace, path, line) {
  await act(() => workspace.open(path, { line }));
  const layout = { nativeEvent: { layout: { width: 800, height: 300 } } };
  fireEvent(screen.getByTestId('code-view'), 'layout', layout);
  fireEvent(screen.getByTestId('code-lines', hidden), 'layout', layout);
}

function tapCode(locationX, locationY) {
  const ground = screen.getByTestId('code-ground');
  fireEvent(ground, 'pressIn', { nativeEvent: { locationX, locationY } });
  fireEvent.press(ground);
  act(() => code().props.onFocus());
  setKeyboard(220);
}

test('acceptance 12: typed text reverts with the toolbar’s Undo and comes back with Redo', async () => {
  const { workspace, services, onDisk } = await renderEditor({ 'a.gd': 'func a():\r\n\tpass' });
  await openScript(workspace, 'res://a.gd');
  tapCode(400, 30);
  expect(code().props).toMatchObject({
    selection: { start: 18, end: 18 },
    autoCapitalize: 'none',
    autoCorrect: false,
    disableFullscreenUI: true,
  });
  expect(screen.queryByLabelText('Run')).toBeNull();
  const holders = screen.getByTestId('code-view').findAllByType('View');
  const holder = holders.findLast((view) => within(view).queryByLabelText('Code'));
  expect(holder.props.collapsable).toBe(false);

  fireEvent.changeText(code(), 'func a():\n    passe');
  fireEvent.changeText(code(), 'func a():\n    passed');
  fireEvent.press(toolbar().getByLabelText('Undo'));
  expect(code().props).toMatchObject({ value: 'func a():\n    pass', selection: { start: 18 } });
  fireEvent.press(toolbar().getByLabelText('Redo'));
  expect(code().props).toMatchObject({ value: 'func a():\n    passed', selection: { start: 20 } });

  await services.clipboard.write('(“😀”)');
  await tap('Paste');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('Done');
  expect(dismiss).toHaveBeenCalledTimes(1);
  // Android's Back hides the keyboard without a blur, and must end the typing too.
  setKeyboard(0);
  expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 1);
  act(() => code().props.onBlur());

  await find('a.gd, unsaved');
  await tap('Save');
  await waitFor(() => expect(onDisk('res://a.gd')).toBe('func a():\r\n\tpassed(“😀”)'));
});

test('the coloured spans and the input’s text are bounded by the screen, whatever the file’s length', async () => {
  const { workspace } = await renderEditor({
    'short.gd': FUNCTION.repeat(250),
    'long.gd': FUNCTION.repeat(2500),
  });
  const measure = async (path, line) => {
    await openScript(workspace, path, line);
    expect(screen.getByText(String(line), hidden)).toBeTruthy();
    return {
      spans: spanCount(),
      inputSpans: code().children.length,
      inputText: code().props.value,
    };
  };

  const short = await measure('res://short.gd', 251);
  expect(await measure('res://long.gd', 4251)).toEqual(short);
  expect(short.spans).toBeGreaterThan(100);
  expect(short.spans).toBeLessThan(800);
  expect(short.inputSpans).toBe(0);
});
