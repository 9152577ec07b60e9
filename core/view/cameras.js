import { createStore } from 'zustand/vanilla';
import * as flat from './camera-2d.js';
import * as deep from './camera-3d.js';
import { openingBox, selectionBox } from './framing.js';
import { columnOf, decomposeBasis, originOf, rotationOf } from './matrices.js';
import { along } from './points.js';
import { globalTransform } from './transforms.js';

const RIGS = { '2d': flat, '3d': deep };
const ACTORS = ['CollisionObject2D', 'Sprite2D', 'AnimatedSprite2D'];
const RADIANS_PER_POINT = 0.008;
const SELECTION_SHARE = 0.55;
const ORTHOGONAL = 1;

/**
 * The editor's cameras, one for each scene and mode. `store` is `{ size, through, isFlying,
 * moves }`: `through` is the id of the Camera3D being looked through, and `moves` counts changes.
 */
export function createCameras(workspace, reader, { marksOf, whenMarked }) {
  const { scenes, stage, tabs } = workspace;
  const store = createStore(() => ({ size: null, through: null, isFlying: false, moves: 0 }));
  const cameras = new Map();
  // First cameras that went by the marks alone, before the engine had measured their scenes.
  const guesses = new WeakSet();
  const currentPath = () => scenes.store.getState().tree?.path;
  const currentMode = () => (tabs.store.getState().mode === '3d' ? '3d' : '2d');
  const keyOf = (path) => `${currentMode()} ${path}`;
  const rig = () => RIGS[currentMode()];
  const size = () => store.getState().size;
  const isReady = () => Boolean(size() && currentPath());

  function framedWhole(path, camera, extent) {
    const tree = scenes.tree(path);
    const isActor = ACTORS.some((base) => workspace.classes.inherits(tree?.root?.type, base));
    const scene = { marks: marksOf(tree), extent, windowSize: reader.windowSize(), isActor };
    return rig().frame(camera, size(), openingBox(currentMode(), scene));
  }

  // The stage's own line says why it has no picture, and framing then goes by the marks alone.
  const extentsOf = (paths) => stage.extents(paths, currentMode()).catch(() => []);

  function cameraOf(path) {
    if (!cameras.has(keyOf(path))) {
      const stored = tabs.store.getState().views[path]?.camera?.[currentMode()];
      const { data } = rig().schema.safeParse(stored);
      cameras.set(keyOf(path), data ?? framedWhole(path, rig().INITIAL));
      if (!data && path) guesses.add(cameras.get(keyOf(path)));
    }
    return cameras.get(keyOf(path));
  }

  function borrowedLens() {
    const { through } = store.getState();
    const node = currentMode() === '3d' && through && scenes.store.getState().tree?.node(through);
    if (!node || !workspace.classes.inherits(node.type, 'Camera3D')) return undefined;
    const read = (key) => reader.valueOf(node, key).value;
    const global = globalTransform(node, reader.valueOf);
    return {
      transform: [...rotationOf(global), ...originOf(global)],
      fov: read('fov'),
      height: read('projection') === ORTHOGONAL ? read('size') : 0,
      near: read('near'),
      far: read('far'),
      isBorrowed: true,
    };
  }

  /** Moving leaves a scene's camera, and goes on from where that stood. */
  function move(change) {
    if (!isReady()) return;
    let camera = cameraOf(currentPath());
    const { transform } = borrowedLens() ?? {};
    if (transform) {
      const [pitch, yaw] = decomposeBasis(transform).rotation;
      const target = along(originOf(transform), columnOf(transform, 2), -deep.INITIAL.distance);
      camera = { ...deep.INITIAL, target, pitch, yaw };
    }
    cameras.set(keyOf(currentPath()), change(camera));
    store.setState(({ moves }) => ({ through: null, moves: moves + 1 }));
  }

  /** Keeps the camera with the scene's tab, which outlives the viewport and the app. */
  function remember() {
    if (!isReady()) return;
    const [path, mode] = [currentPath(), currentMode()];
    const kept = tabs.store.getState().views[path]?.camera;
    const camera = cameraOf(path);
    if (kept?.[mode] !== camera) tabs.setView(path, { camera: { ...kept, [mode]: camera } });
  }

  const turn = (camera, yaw, pitch) =>
    (store.getState().isFlying ? deep.look : deep.orbit)(camera, yaw, pitch);

  const viewOf = (path) => size() && rig().viewOf(cameraOf(path), size(), borrowedLens());
  const pan = (by) => move((camera) => rig().pan(camera, size(), by));
  const zoom = (factor, at) => move((camera) => rig().zoomBy(camera, size(), factor, at));

  return {
    store,
    mode: currentMode,
    remember,
    pan,
    zoom,
    viewOf,
    setSize: (next) => store.setState({ size: next.every((n) => n > 0) ? next : null }),
    setFlying: (isFlying) => store.setState({ isFlying }),
    lookThrough: (through) => store.setState({ through }),
    fly: (push, seconds) => move((camera) => deep.fly(camera, push, seconds)),

    /** The view for the stage's next frame. A scene is framed before its first. */
    async viewToDraw(path, build) {
      const guess = size() && cameraOf(path);
      if (!guesses.delete(guess)) return viewOf(path);
      await build();
      const [[extent]] = await Promise.all([extentsOf(['.']), whenMarked()]);
      if (cameras.get(keyOf(path)) === guess && size()) {
        cameras.set(keyOf(path), framedWhole(path, guess, extent));
        remember();
      }
      return viewOf(path);
    },

    /** Pans to a point of the world that is out of view. */
    reveal(point) {
      const isSeen = viewOf(currentPath())
        .toScreen(point)
        ?.every((n, i) => n >= 0 && n <= size()[i]);
      if (isSeen || !point.every(Number.isFinite)) return;
      move((camera) => ({ ...camera, [point.length === 2 ? 'center' : 'target']: point }));
      remember();
    },

    /** `fields` are those of a 3D camera, such as an axis view's. */
    adjust(fields) {
      move((camera) => ({ ...camera, ...fields }));
      remember();
    },

    /** One finger on nothing: it pans in 2D and turns in 3D. */
    swipe([x, y]) {
      if (currentMode() === '2d') pan([x, y]);
      else move((camera) => turn(camera, -x * RADIANS_PER_POINT, -y * RADIANS_PER_POINT));
    },

    /** Once two fingers have twisted they orbit: the twist is the yaw, up and down the pitch. */
    navigate({ at, pan: by, zoom: factor, twist }) {
      if (twist === null || currentMode() === '2d') pan(by);
      else move((camera) => turn(camera, twist, -by[1] * RADIANS_PER_POINT));
      zoom(factor, at);
    },

    /** Frames the selected nodes of a sight, or the whole scene where they take no room. */
    async frame(sight) {
      const [path, mode] = [currentPath(), currentMode()];
      const paths = scenes.selectedNodes().map((node) => node.path);
      const { status, isSilent } = stage.store.getState();
      // Just after a scene is opened, the engine still holds the one before it.
      if (status === 'running' && !isSilent) await Promise.allSettled([stage.whenDrawn()]);
      const box = selectionBox(paths, sight, await extentsOf(paths));
      const [whole] = box ? [] : await extentsOf(['.']);
      if (path !== currentPath() || mode !== currentMode()) return;
      move((camera) =>
        box ? rig().frame(camera, size(), box, SELECTION_SHARE) : framedWhole(path, camera, whole),
      );
      remember();
    },
  };
}
