// What later versions of Godot store and earlier ones have nothing for. It can only be reported.

// By version, `[class, line]` as patterns: the end of the class's name, and the start of the line.
// 4.6 comes from comparing the engines, and 4.7 from comparing their class references.
const ADDED = {
  4.6: [
    ['', 'pivot_offset_ratio|gui_drag_threshold|nonclient_area|scroll_hint_mode|tile_scroll_hint'],
    ['AnimationNodeOneShot', 'abort_on_reset'],
    ['CodeEdit', 'gutters_line_numbers_min_digits'],
    ['CPUParticles2D', 'emission_shape = 6'],
    ['Environment', 'tonemap_agx_\\w+'],
    ['FileDialog', 'deleting_enabled|overwrite_warning_enabled'],
    ['Graph\\w+', 'scaling_menus'],
    ['LineEdit', 'icon_expand_mode|right_icon_scale'],
    ['LinkButton', 'ellipsis_char|text_overrun_behavior'],
    ['LookAtModifier3D', 'relative = true'],
    ['Modifier3D', 'settings/\\d+/reference_type = 1'],
    ['Parameter', 'instance_index'],
    ['PopupMenu', 'shrink_width|shrink_height'],
    ['SpinBox', 'custom_arrow_round'],
    ['SplitContainer', 'split_offsets(?= = .*,)'],
    ['SpringBoneSimulator3D', 'mutable_bone_axes'],
    ['TabBar|TabContainer', 'switch_on_drag_hover'],
    ['TabContainer', 'tab_\\d+/\\w+'],
    ['Translation', 'plural_rules_override'],
    ['Tree', 'enable_drag_unfolding'],
  ],
  4.7: [
    ['', 'custom_maximum_size|offset_transform_enabled|oversampling_with_scale'],
    ['', 'translation_context|hdr_output_requested|one_way_collision_direction'],
    ['BlendSpace[12]D', 'sync_mode = [23]'],
    ['CSG\\w+', 'autosmooth'],
    ['DPITexture', 'fix_alpha_border|premult_alpha'],
    ['FontVariation', 'palette_\\w+'],
    ['GPUParticles3D', 'transform_align = 4|transform_align_\\w+(?= = [1-9])'],
    ['GradientTexture2D', 'fill = 3'],
    ['OptionButton|PopupMenu', 'search_bar_enabled'],
    ['ParticleProcessMaterial', 'use_\\w+_3d|particle_flag_inherit_emitter_scale'],
    ['ScrollContainer', 'scroll_horizontal_by_default|(?:horizontal|vertical)_scroll_mode = 5'],
    ['SplitContainer', 'drag_nested_intersections'],
    ['SpriteFrames', '"loop": 2'],
    ['SubViewport', 'view_count'],
  ],
};

const linePattern = (line) => `\n(${line})(?=[ ,\r\n]|$)`;

const RULES = Object.entries(ADDED).flatMap(([since, rules]) =>
  rules.map(([type, line]) => ({
    since,
    line,
    ofType: new RegExp(`(?:${type})$`),
    whole: new RegExp(`^${linePattern(line)}`),
  })),
);
const ANY_LINE = new RegExp(`${linePattern(RULES.map(({ line }) => line).join('|'))}.*`, 'g');

function typeAt(text, at) {
  const start = text.lastIndexOf('\n[', at) + 1;
  const from = text.startsWith('[resource]', start) ? 0 : start;
  return / type="(\w+)"/.exec(text.slice(from, text.indexOf('\n', from)))?.[1] ?? '';
}

/** `[what, since]` for each such property or value in a scene's or resource's text. */
export function findNewerProperties(text) {
  const found = new Map();
  for (const { 0: line, 1: what, index } of text.matchAll(ANY_LINE)) {
    const type = typeAt(text, index);
    const rule = RULES.find(({ ofType, whole }) => ofType.test(type) && whole.test(line));
    if (rule) found.set(what, rule.since);
  }
  return [...found];
}

const minorOf = (version) => Number(version.split('.')[1]);

/** A sentence on those of `newer` that an engine of this version lacks; undefined for none. */
export function describeLoss(version, newer) {
  const lost = newer.filter(([, since]) => minorOf(since) > minorOf(version));
  if (lost.length === 0) return undefined;
  const names = lost.map(([what]) => what).join(', ');
  return `This app runs Godot ${version}, which leaves out ${names}. The file keeps it.`;
}
