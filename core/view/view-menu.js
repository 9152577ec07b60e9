import { AXIS_VIEWS } from './camera-3d.js';
import { GRID, GRID_STEPS } from './view-prefs.js';

const STEPS = { '2d': [4, 8, 16, 32, 64], '3d': [0.1, 0.25, 0.5, 1, 2] };
const UNITS = { '2d': 'px', '3d': 'm' };

function viewItems({ classes, scenes }, cameras) {
  const { orthogonal } = cameras.viewOf(scenes.store.getState().tree.path).camera;
  const camera = scenes.selectedNodes().find(({ type }) => classes.inherits(type, 'Camera3D'));
  const isThrough = cameras.store.getState().through !== null;
  return [
    ...Object.entries(AXIS_VIEWS).map(([label, angles]) => ({
      label,
      onPress: () => cameras.adjust({ ...angles, orthogonal: true }),
    })),
    {
      label: orthogonal ? 'Perspective' : 'Orthogonal',
      onPress: () => cameras.adjust({ orthogonal: !orthogonal }),
    },
    {
      label: 'Through camera',
      detail: camera || isThrough ? undefined : 'Select a Camera3D',
      disabled: !camera && !isThrough,
      checked: isThrough,
      onPress: () => cameras.lookThrough(isThrough ? null : camera.id),
    },
  ];
}

/** The viewport's menu, as `dialogs.menu` takes it. */
export function viewMenuItems(workspace, cameras) {
  const { prefs } = workspace.services;
  const mode = cameras.mode();
  const grid = [
    {
      label: 'Show grid',
      checked: prefs.get(GRID),
      onPress: () => prefs.set(GRID, !prefs.get(GRID)),
    },
    ...STEPS[mode].map((step) => ({
      label: `Snap to ${step} ${UNITS[mode]}`,
      checked: prefs.get(GRID_STEPS[mode]) === step,
      onPress: () => prefs.set(GRID_STEPS[mode], step),
    })),
  ];
  if (mode === '2d') return grid;
  return [...viewItems(workspace, cameras), ...grid.map((item) => ({ ...item, section: 'Grid' }))];
}
