import { oncePer } from '../../once-per.js';
import { LAYER_KINDS } from '../editors.js';
import { labelOf } from '../values/words.js';

// The settings that are offered, by group, with a label where the key's end would not do. Their
// types, hints and defaults are the engine's.
const GROUPS = {
  Application: {
    'application/config/name': '',
    'application/run/main_scene': '',
    'application/config/icon': '',
    'application/config/version': '',
    'application/config/description': '',
  },
  Window: {
    'display/window/size/viewport_width': 'Width',
    'display/window/size/viewport_height': 'Height',
    'display/window/stretch/mode': 'Stretch Mode',
    'display/window/stretch/aspect': 'Stretch Aspect',
    'display/window/stretch/scale': 'Stretch Scale',
    'display/window/stretch/scale_mode': '',
    'display/window/handheld/orientation': '',
  },
  Look: {
    'rendering/environment/defaults/default_clear_color': 'Clear Color',
    'rendering/textures/canvas_textures/default_texture_filter': 'Texture Filter',
    'rendering/2d/snap/snap_2d_transforms_to_pixel': 'Snap to Pixels',
    'rendering/anti_aliasing/quality/msaa_3d': '',
    'gui/theme/custom': 'Theme',
    'gui/theme/custom_font': 'Font',
  },
  Physics: {
    'physics/2d/default_gravity': '2D Gravity',
    'physics/3d/default_gravity': '3D Gravity',
    'physics/common/physics_ticks_per_second': 'Ticks per Second',
  },
  Pointer: {
    'input_devices/pointing/emulate_mouse_from_touch': 'Touch Acts as Mouse',
    'input_devices/pointing/emulate_touch_from_mouse': 'Mouse Acts as Touch',
  },
};

/** `settings` are the engine's. */
export const projectFields = oncePer((settings) => {
  const place = (setting, label, ...groups) => ({
    ...setting,
    label: label || labelOf(setting.name.split('/').pop()),
    groups: groups.map((name) => ({ name, startsOpen: name === 'Application' })),
  });
  const general = Object.entries(GROUPS).flatMap(([group, labels]) =>
    Object.entries(labels).map(([key, label]) =>
      place(
        settings.find(({ name }) => name === key),
        label,
        group,
      ),
    ),
  );
  const layers = [...LAYER_KINDS.values()].flatMap((kind) =>
    settings
      .filter(({ name }) => name.startsWith(`layer_names/${kind}/`))
      .map((setting) => place(setting, '', 'Layer Names', labelOf(kind))),
  );
  return [...general, ...layers];
});
