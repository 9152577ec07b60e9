import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import App from '../../../App';
import { PRODUCT_ID } from '../../../core/app/entitlement';
import { createServices } from '../../../core/services';
import { createNodeAdapters } from '../../../host/node-adapters';
import * as platform from '../../../platform';
import { createTestStore } from '../../../platform/test-store';
import { createTestAdapters } from '../../support/engine';
import { fillFolder } from '../../support/projects';

// The disk and the engine come from Node. tests/adapters tries their native twins.
jest.mock('../../../platform/files', () => ({ files: {} }));
jest.mock('../../../platform/engine', () => ({}));
jest.mock('../../../platform/zip', () => ({}));
jest.mock('../../../platform/bundled', () => ({}));
jest.mock('../../../platform/EngineView', () => () => null);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 844, height: 390 },
    insets: { top: 0, left: 0, right: 0, bottom: 0 },
  },
}));

const SIZES = {
  small: { width: 640, height: 360 },
  phone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

const launched = [];
const appStateListeners = new Set();

configure({ asyncUtilTimeout: 30000 });

beforeEach(async () => {
  // Real files and a real engine answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await platform.storage.clear();
});

afterEach(async () => {
  cleanup();
  setKeyboard(0);
  for (const services of launched.splice(0)) await services.editor.close();
});

/** `size` is 'small', 'phone', 'tablet' or `{ width, height }`. */
export function setWindow(size) {
  const window = { scale: 2, fontScale: 1, ...(SIZES[size] ?? size) };
  act(() => Dimensions.set({ window, screen: window }));
}

/** Raises the keyboard to a height, or with 0 lowers it, by the events that the platform sends. */
export function setKeyboard(height) {
  const { width, height: bottom } = Dimensions.get('window');
  const event = { endCoordinates: { screenX: 0, screenY: bottom - height, width, height } };
  for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    act(() => DeviceEventEmitter.emit(`keyboard${when}${height ? 'Show' : 'Hide'}`, event));
  }
}

export const setAppState = (state) =>
  act(async () => [...appStateListeners].forEach((listener) => listener(state)));

/** Waits for the topmost element with this accessibility label or text. */
export const find = (name) =>
  waitFor(() => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1), {
    onTimeout() {
      const texts = screen.queryAllByText(/./).map((text) => text.props.children);
      return new Error(`${name} is not on the screen, which says: ${texts.join(' | ')}`);
    },
  });

export async function tap(name) {
  const element = await find(name);
  await act(async () => void fireEvent.press(element));
}

/**
 * The real app over real core and a temporary disk, at the Project Manager.
 * `projects` is `{ folder name: a folder to copy | { path: text } }`. `engine` starts a real,
 * headless Godot. `adapters` replaces any of them.
 */
export async function renderApp({
  size = 'phone',
  projects = {},
  engine,
  unlocked,
  adapters,
} = {}) {
  const { roots, ...node } = createTestAdapters();
  Object.assign(platform.files, node.files);
  for (const [name, source] of Object.entries(projects)) {
    fillFolder(path.join(roots.Projects, name), source);
  }
  if (unlocked) {
    const data = {
      productId: PRODUCT_ID,
      owned: true,
      lastVerifiedAt: new Date(),
      source: 'purchase',
    };
    await platform.storage.setItem('entitlement', JSON.stringify({ version: 1, data }));
  }

  let copied = '';
  const services = createServices({
    ...platform,
    ...(engine ? node : createNodeAdapters({ roots })),
    newId: randomUUID,
    billing: createTestStore(),
    clipboard: { read: async () => copied, write: async (text) => (copied = text) },
    haptics: { tick: jest.fn() },
    lockLandscape: jest.fn(),
    pickers: {
      pickZip: jest.fn(),
      pickFolder: jest.fn(),
      pickFiles: jest.fn(),
      pickPhotos: jest.fn(),
    },
    ...adapters,
  });
  launched.push(services);

  setWindow(size);
  render(<App makeServices={() => services} />);
  await waitFor(() => expect(services.projects.store.getState().status).not.toBe('loading'));
  return { services, roots };
}

/** The app with one trusted project open in the Editor. `onDisk('res://a.gd')` reads a file. */
export async function renderEditor(source, options) {
  const app = await renderApp({ ...options, projects: { Game: source } });
  const { projects, editor } = app.services;
  const project = await projects.trust(projects.store.getState().projects[0].id);
  await tap(`Open ${project.name}`);
  await find('Run');
  const { workspace } = editor.store.getState();
  await act(() => Promise.all([workspace.opened, workspace.catalog.whenReady()]));
  return {
    ...app,
    workspace,
    onDisk: (resPath) => fs.readFileSync(workspace.files.enginePath(resPath), 'utf8'),
  };
}
