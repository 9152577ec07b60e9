import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fixture } from '../support/workspace';
import { renderEditor, tap } from './support/app';

async function openYard() {
  const editor = await renderEditor(fixture('stage/yard'));
  const layout = { x: 0, y: 0, width: 400, height: 300 };
  fireEvent(await screen.findByLabelText('Viewport'), 'layout', { nativeEvent: { layout } });
  return editor;
}

const touch = (event, x, y) =>
  act(async () => {
    getByGestureTestId('viewport').handlers[event]({ changedTouches: [{ id: 0, x, y }] });
  });

test('with no engine the viewport says why, and a framed node can be dragged', async () => {
  const { workspace, services } = await openYard();
  await screen.findByLabelText('No picture');
  await tap('Ground');
  await tap('Frame Selected');
  expect(services.haptics.tick).toHaveBeenCalled();
  await touch('onTouchesDown', 200, 150);
  await touch('onTouchesMove', 240, 150);
  expect(screen.getByText(/^2\d\d, 240$/)).toBeTruthy();
  await touch('onTouchesUp', 240, 150);
  expect(workspace.documents.text('res://flat.tscn')).not.toContain('Vector2(200, 240)');
});

test('the view menu gives axis views, and Fly shows the joystick', async () => {
  const { workspace } = await openYard();
  await act(() => workspace.open('res://deep.tscn'));
  await tap('View options');
  await tap('Front');
  const camera = () => workspace.tabs.store.getState().views['res://deep.tscn'].camera['3d'];
  await waitFor(() => expect(camera()).toMatchObject({ yaw: 0, pitch: 0, orthogonal: true }));
  await tap('Fly');
  expect(screen.getByLabelText('Fly joystick')).toBeTruthy();
});
