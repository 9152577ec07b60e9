export { default as FileLayer } from '../../docks/files/FileLayer';

export { default as QuickOpenButton } from '../../docks/files/QuickOpenButton';

export { default as FilesDock } from '../../docks/files/FilesDock';

export { default as InspectorDock } from '../../docks/inspector/InspectorDock';

export { default as SceneTabs } from '../../docks/scene-tree/SceneTabs';

export { default as SceneTreeDock } from '../../docks/scene-tree/SceneTreeDock';

export { default as ScriptDock } from '../../docks/script/ScriptDock';

export { default as Viewport } from '../../viewport/Viewport';
