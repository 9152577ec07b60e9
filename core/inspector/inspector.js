import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createCommands } from './commands.js';
import { pagesAlong } from './pages/trail.js';
import { rowsOf, sameRow } from './rows.js';

// By then the script editor has read the new text, in slices.
const TYPING_PAUSE_MS = 800;
const NO_FILTER = { query: '', changedOnly: false };

const firstSteps = () => [{ start: 0 }];

const crumbOf = ({ id, title, className, type, path, notice, isLoading, subjects }, depth) => ({
  ...{ id, title, className, type, path, notice, isLoading },
  nodes: depth === 0 && subjects[0]?.node ? subjects.length : 0,
});

/**
 * What the inspector dock shows. In `store`, `crumbs` describes each page of the breadcrumb, `ids`
 * orders the last one's rows, and `rows` maps those ids to rows, which keep their identity until
 * they change. Nothing is worked out unless someone is watching.
 */
export function createInspector(workspace) {
  const { catalog, classes, documents, properties, scenes, tabs } = workspace;
  const store = createStore(() => ({
    crumbs: [],
    ids: [],
    rows: new Map(),
    tab: 'properties',
    ...NO_FILTER,
  }));
  const folds = new Map();
  let pages = [];
  let steps = firstSteps();
  let file = null;
  // The top bar's Undo acts on the inspected path, so a page in another file borrows that.
  let borrowed = null;
  let seen = {};
  let isWatched = false;
  let timer = null;

  function follow() {
    const { inspectedPath } = tabs.store.getState();
    if (inspectedPath === (borrowed ?? file)) return;
    [file, borrowed, steps] = [inspectedPath, null, firstSteps()];
    store.setState(NO_FILTER);
  }

  function borrow(path) {
    const home = file ?? pages[0]?.path;
    borrowed = path && path !== home ? path : null;
    if (tabs.store.getState().inspectedPath !== (borrowed ?? file)) tabs.inspect(borrowed ?? file);
  }

  function publish(changes) {
    const old = { ...store.getState(), ...changes };
    const page = pages.at(-1);
    const list = page ? rowsOf(workspace, page, { ...old, folds }) : [];
    const kept = (row) =>
      old.rows.has(row.id) && sameRow(old.rows.get(row.id), row) ? old.rows.get(row.id) : row;
    const ids = list.map(({ id }) => id);
    const crumbs = pages.map(crumbOf);
    store.setState({
      ...changes,
      rows: new Map(list.map((row) => [row.id, kept(row)])),
      ids: shallow(ids, old.ids) ? old.ids : ids,
      crumbs: JSON.stringify(crumbs) === JSON.stringify(old.crumbs) ? old.crumbs : crumbs,
    });
  }

  function refresh(changes) {
    follow();
    const rootId = pages[0]?.id;
    pages = pagesAlong(workspace, file, steps);
    if (pages[0]?.id !== rootId) pages = pages.slice(0, 1);
    steps = steps.slice(0, Math.max(1, pages.length));
    publish(changes);
    if (isWatched) borrow(pages.at(-1)?.path);
  }

  // One edit stirs several stores; the rows are worked out for the first that tells of it.
  function refreshIfStale() {
    const { inspectedPath, scenePath } = tabs.store.getState();
    const now = {
      ...[scenes, catalog, classes, properties.sources].map((part) => part.store.getState()),
      inspectedPath,
      revision: documents.store.getState().revision,
      selection: documents.selectionOf(scenePath),
    };
    if (shallow(now, seen)) return;
    // Selecting the same node again leads back to it from inside one of its resources.
    if (now.selection !== seen.selection && now.revision === seen.revision) steps = firstSteps();
    seen = now;
    refresh();
  }

  /** Exports follow a script once the typing in it pauses, so that keys stay quick. */
  function onDocuments() {
    const { typing, textPath, scenePath } = tabs.store.getState();
    const isIntact = ({ path, document }) => documents.get(path) === document;
    const canWait =
      typing &&
      textPath &&
      seen.selection === documents.selectionOf(scenePath) &&
      pages.at(-1)?.subjects.every(isIntact);
    clearTimeout(timer);
    if (canWait) timer = setTimeout(refreshIfStale, TYPING_PAUSE_MS);
    else refreshIfStale();
  }

  /** Only a running engine can count the surfaces of an imported mesh. */
  const onStage = ({ status }, before) => status !== before.status && refresh();

  /** An edit of the scene alone ends a file's page, or Undo would act on the wrong file. */
  function yieldToScene(now, before) {
    const { inspectedPath, scenePath } = tabs.store.getState();
    const isEdited = (path) =>
      before.entries.has(path) &&
      before.entries.get(path).document !== now.entries.get(path)?.document;
    if (!inspectedPath || isEdited(inspectedPath) || !isEdited(scenePath)) return;
    if (isWatched) refreshIfStale();
    if (tabs.store.getState().inspectedPath) tabs.inspect(null);
  }

  const view = {
    /** Always current, since an edit made from an older page would undo what came after it. */
    page() {
      refreshIfStale();
      return pages.at(-1);
    },
    /** What the page at this place in the breadcrumb edits. */
    subjects: (depth = -1) => pages.at(depth)?.subjects ?? [],
    /** The page and field that the current page was entered from. */
    origin: () => view.page() && { page: pages.at(-2), name: steps.at(-1)?.name },
    setOpen(id, isOpen) {
      folds.set(id, isOpen);
      publish();
    },
    /** Shows the page of a long list that holds this index. */
    turnTo(start) {
      steps.at(-1).start = start;
      refresh();
    },
  };

  return {
    store,
    ...view,
    ...createCommands(workspace, { ...view, store }),
    dispose: documents.store.subscribe(yieldToScene),
    setTab: (tab) => store.setState({ tab }),
    setFilter: (filter) => publish(filter),

    /** Keeps the store current until the function that it gives is called. */
    watch() {
      const stores = [tabs, scenes, catalog, classes, properties.sources];
      const stops = stores.map((part) => part.store.subscribe(refreshIfStale));
      stops.push(documents.store.subscribe(onDocuments));
      if (workspace.stage) stops.push(workspace.stage.store.subscribe(onStage));
      [seen, isWatched] = [{ selection: seen.selection }, true];
      refreshIfStale();
      return () => {
        stops.forEach((stop) => stop());
        clearTimeout(timer);
        isWatched = false;
        borrow(null);
      };
    },

    /** Drills into the resource, array or dictionary of a field. */
    enter(name) {
      const { query, changedOnly } = store.getState();
      steps.push({ name, start: 0, filter: { query, changedOnly } });
      refresh(NO_FILTER);
    },

    /** Goes back to the page at this place in the breadcrumb. The scene lies before a file's first. */
    backTo(depth) {
      if (depth < 0) tabs.inspect(null);
      const [left] = steps.splice(Math.max(1, depth + 1));
      refresh(left?.filter);
    },
  };
}
