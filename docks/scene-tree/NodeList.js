import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import TreeList from '../../components/TreeList';
import { statusOf } from '../../core/scene/node-status';
import { hasRows, sceneRows, shownChildren, unfoldedTo } from '../../core/scene/rows';
import { prepareMove, showWarnings } from './changing';
import { addNode, instantiate } from './creating';
import { nodeDrag } from './node-drag';
import { showNodeMenu } from './node-menu';
import NodeRow from './NodeRow';
import TreeToolbar from './TreeToolbar';
import { useFolds } from './use-folds';

// What a row needs for its fold, its icon and a readable name, and for each button.
const NAME_ROOM = 120;
const MIN_NAME_ROOM = 90;
const SLOT_WIDTH = 52;

const keyOf = (node) => node.id;

/** The toolbar and rows of one scene. */
export default function NodeList({ ui, tree, width }) {
  const { workspace, dialogs } = ui;
  const { catalog, classes, scenes, sceneOps, services } = workspace;
  const selection = useStore(scenes.store, (state) => state.selection);
  const files = useStore(catalog.store, (state) => state.ready && state.entries);
  const { folds, setFolds, toggleFold } = useFolds(tree.path);
  const [filter, setFilter] = useState(null);
  const [choosing, setChoosing] = useState(false);
  const list = useRef(null);
  const chosen = useMemo(() => new Set(selection), [selection]);
  const { nodes, matches } = useMemo(
    () => sceneRows(classes, tree, { folds, filter: filter ?? '' }),
    [classes, tree, folds, filter],
  );
  const indent = width < 170 ? 7 : 12;

  // A node that is newly selected, or has moved, is unfolded to and scrolled to, once.
  const focus = tree.node(selection.at(-1));
  const place = focus && `${focus.id} ${focus.parentId} ${focus.parent && focus.place}`;
  const revealed = useRef(null);
  useEffect(() => {
    if (place === revealed.current) return;
    const opened = focus ? unfoldedTo(folds, focus) : folds;
    if (opened === folds) revealed.current = place;
    setFolds(opened);
    list.current?.reveal(nodes.indexOf(focus));
  });

  function select(ids) {
    services.haptics.tick();
    scenes.select(ids);
  }

  const filterItem = { label: 'Filter', icon: 'magnify', onPress: () => setFilter('') };
  const chooseItem = {
    label: 'Select Several',
    icon: 'checkbox-multiple-marked-outline',
    onPress: () => setChoosing(true),
  };
  const foldable = () => shownChildren(tree.root).filter(hasRows).map(keyOf);
  const showMenu = (subjects) =>
    showNodeMenu(ui, subjects, [
      filterItem,
      chooseItem,
      folds.size > 0
        ? {
            label: 'Unfold All',
            icon: 'unfold-more-horizontal',
            onPress: () => setFolds(new Set()),
          }
        : {
            label: 'Fold All',
            icon: 'unfold-less-horizontal',
            onPress: () => setFolds(new Set(foldable())),
          },
    ]);

  const actions = useRef(null);
  useEffect(() => {
    actions.current = {
      press({ id }) {
        if (!choosing) select([id]);
        else
          select(chosen.has(id) ? selection.filter((other) => other !== id) : [...selection, id]);
      },
      menu({ id }) {
        if (!chosen.has(id)) select(choosing ? [...selection, id] : [id]);
        return showMenu(scenes.selectedNodes());
      },
      fold: toggleFold,
      hidden: (node) => sceneOps.setVisible([node], !statusOf(workspace, node).visible),
      warned: (node) => showWarnings(ui, node, statusOf(workspace, node).warnings),
      script: (node) => workspace.open(node.scriptPath),
    };
  });
  const act = useCallback(
    (action, id) =>
      dialogs.attempt(() => actions.current[action](scenes.store.getState().tree.node(id))),
    [dialogs, scenes],
  );

  function renderRow(node) {
    const { id, name, type, foreign } = node;
    const { warnings, ...status } = statusOf(workspace, node);
    const inset = Math.min(node.depth * indent, Math.max(0, width - MIN_NAME_ROOM));
    return (
      <NodeRow
        {...{ id, name, type, foreign, inset, act, ...status }}
        warned={warnings.length > 0}
        slots={Math.max(0, Math.floor((width - NAME_ROOM) / SLOT_WIDTH))}
        folded={!matches && hasRows(node) ? folds.has(id) : undefined}
        dimmed={Boolean(matches) && !matches.has(node)}
        selected={chosen.has(id)}
        checked={choosing ? chosen.has(id) : undefined}
      />
    );
  }

  const attempt = (action) => () => dialogs.attempt(() => action(ui));
  const buttons = [
    { label: 'Add Node', icon: 'plus', onPress: attempt(addNode) },
    filterItem,
    { label: 'Instantiate', icon: 'link-variant', onPress: attempt(instantiate) },
    chooseItem,
  ];
  const done = {
    label: 'Done selecting',
    icon: 'check',
    active: true,
    onPress: () => setChoosing(false),
  };

  return (
    <>
      <TreeToolbar
        width={width}
        buttons={choosing ? [done] : buttons}
        note={choosing ? `${selection.length} selected` : ''}
        filter={filter}
        onFilter={(text) => {
          if (text === null) revealed.current = null;
          setFilter(text);
        }}
        onMenu={attempt(() => showMenu(focus ? scenes.selectedNodes() : [tree.root]))}
      />
      {nodes.length === 0 ? (
        <EmptyState compact icon="magnify-close" message={`No node matches “${filter}”.`} />
      ) : (
        <TreeList
          ref={list}
          label="Scene tree"
          rows={nodes}
          keyOf={keyOf}
          renderRow={renderRow}
          extraData={files}
          drag={nodeDrag(ui, {
            folds,
            indent,
            unfold: (node) => folds.has(node.id) && toggleFold(node),
          })}
          onLift={(node) => {
            services.haptics.tick();
            prepareMove(ui, node);
          }}
          onHold={(node) => act('menu', node.id)}
        />
      )}
    </>
  );
}
