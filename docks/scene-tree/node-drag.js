import { dropPlace } from '../../core/scene/drop-place';
import { describeNodes, offerScripts } from './changing';

/** The TreeList's `drag`. Dragging a selected node takes the whole selection along. */
export function nodeDrag(ui, { folds, indent, unfold }) {
  const { scenes, sceneOps } = ui.workspace;
  const carried = (source) =>
    scenes.store.getState().selection.includes(source.id) ? scenes.selectedNodes() : [source];

  return {
    label: (source) => describeNodes(carried(source)),
    dropAt(source, node, zone) {
      const place = dropPlace(carried(source), node, zone, folds);
      return place && { place, zone: place.zone, inset: (place.parent.depth + 1) * indent };
    },
    onHover: unfold,
    onDrop: (source, { place }) =>
      ui.dialogs.attempt(() => offerScripts(ui, sceneOps.move(carried(source), place))),
  };
}
