const words = (list) => new Set(list.split(' '));

export const CONTROL_KEYWORDS = words(
  'if elif else for while break continue pass return match when',
);

/** Keywords that stand for a value. */
export const VALUE_KEYWORDS = words('true false null self super PI TAU INF NAN');

export const KEYWORDS = new Set([
  ...CONTROL_KEYWORDS,
  ...VALUE_KEYWORDS,
  ...words('var func const signal enum class class_name extends static void'),
  ...words('and or not in is as await assert preload breakpoint'),
]);

/** Without the @; those that need arguments end in brackets. */
export const ANNOTATIONS = `export onready export_range() export_enum() export_group() tool
  export_category() export_subgroup() export_multiline export_file export_file_path export_dir
  export_global_file export_global_dir export_node_path export_color_no_alpha export_exp_easing
  export_placeholder() export_flags() export_flags_2d_physics export_flags_2d_render
  export_flags_2d_navigation export_flags_3d_physics export_flags_3d_render
  export_flags_3d_navigation export_flags_avoidance export_storage export_custom()
  export_tool_button() abstract icon() rpc static_unload warning_ignore() warning_ignore_start()
  warning_ignore_restore()`.split(/\s+/);
