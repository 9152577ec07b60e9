import { setImmediate as nextTurn } from 'node:timers/promises';
import { along, subtract } from '../../core/view/points.js';
import { createViewport } from '../../core/view/viewport.js';
import { fixture, openTestWorkspace } from './workspace.js';

export const SIZE = [400, 300];
export const [FLAT, DEEP] = ['res://flat.tscn', 'res://deep.tscn'];

const finger = ([x, y], id = 0) => ({ id, x, y });

/** A workspace with its stage and a viewport, and fingers to work it. Points are `[x, y]`. */
export async function openViewport(source = fixture('stage/yard'), options = {}) {
  const services = { haptics: { tick() {} }, ...options.services };
  const workspace = await openTestWorkspace(source, { stage: true, ...options, services });
  const { documents, scenes, stage } = workspace;
  const viewport = createViewport(workspace, { backdrop: '#0f2027' });
  const { cameras, gestures } = viewport;
  workspace.services.engineSession.setRect({ x: 0, y: 0, width: SIZE[0], height: SIZE[1] });
  cameras.setSize(SIZE);
  const detach = viewport.attach();
  const node = (path) => scenes.store.getState().tree.nodeAt(path);

  /** The engine answers in order, so a pick that was asked for has been answered after this. */
  async function settle() {
    for (let round = 0; round < 3; round++) {
      await nextTurn();
      if (stage.store.getState().status !== 'absent') await stage.whenDrawn();
    }
  }

  async function touch(event, ...points) {
    gestures[event](points.map(finger));
    await settle();
  }

  await stage.whenSettled();
  await settle();
  return {
    workspace,
    viewport,
    node,
    settle,
    touch,
    value: (path, key) => workspace.properties.valueOf(node(path), key).value,
    selected: () => scenes.selectedNodes().map(({ path }) => path),
    handle: (id) => viewport.sight().handles.find((handle) => handle.id === id),
    toScreen: (point) => viewport.sight().view.toScreen(point),

    async select(...paths) {
      scenes.select(paths.map((path) => node(path).id));
      await settle();
    },

    /** Shows a scene as it is on disk. In 2D, a point of the world is that point of the screen. */
    async show(path) {
      for (const edited of documents.store.getState().entries.keys()) {
        while (documents.canUndo(edited)) documents.undo(edited);
      }
      await workspace.open(path);
      scenes.select([]);
      await settle();
      const deep = { target: [1, 0.5, 0], yaw: 0.6, pitch: -0.5, distance: 6, orthogonal: false };
      cameras.adjust(cameras.mode() === '2d' ? { center: [200, 150], zoom: 1 } : deep);
      await settle();
    },

    async tap(point) {
      gestures.down([finger(point)]);
      await touch('up', point);
    },

    async drag(from, to) {
      gestures.down([finger(from)]);
      await touch('move', along(from, subtract(to, from), 0.5));
      gestures.move([finger(to)]);
      await touch('up', to);
    },

    close() {
      detach();
      return workspace.close();
    },
  };
}
