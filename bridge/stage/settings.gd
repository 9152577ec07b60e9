extends Object
## The project settings that change how a scene looks.

const Picture := preload("picture.gd")

const SHADER_GLOBALS := "shader_globals/"

static var _shader_globals: Array[String] = []


## The autoloads were booted as stand-ins. With their real paths, scripts see their real types.
static func show_to_scripts(values: Dictionary) -> void:
	for key: String in values:
		ProjectSettings.set_setting(key, values[key])


static func apply(values: Dictionary, picture: Picture) -> void:
	var viewport := picture.viewport
	picture.game_window.size = values.window
	picture.game_window.color = values.get("clearColor", Color(0.3, 0.3, 0.3))
	viewport.canvas_item_default_texture_filter = values.get("filter", 1)
	viewport.canvas_item_default_texture_repeat = values.get("repeat", 0)
	viewport.world_3d.fallback_environment = values.get("environment") as Environment
	_apply_theme(values.get("theme") as Theme, values.get("font") as Font)
	_apply_shader_globals(values)


## The stage's pack names an empty project theme, so that the real one can be poured into it.
static func _apply_theme(theme: Theme, font: Font) -> void:
	var project_theme := ThemeDB.get_project_theme()
	project_theme.clear()
	project_theme.default_font = font
	project_theme.default_font_size = -1
	project_theme.default_base_scale = 0.0
	if theme:
		project_theme.merge_with(theme)


static func _apply_shader_globals(values: Dictionary) -> void:
	for name in _shader_globals:
		RenderingServer.global_shader_parameter_remove(name)
	_shader_globals.clear()
	for key: String in values:
		if not key.begins_with(SHADER_GLOBALS):
			continue
		var constant := "GLOBAL_VAR_TYPE_" + str(values[key][0]).to_upper()
		if ClassDB.class_has_integer_constant("RenderingServer", constant):
			var type := ClassDB.class_get_integer_constant("RenderingServer", constant)
			var name := key.trim_prefix(SHADER_GLOBALS)
			RenderingServer.global_shader_parameter_add(name, type, values[key][1])
			_shader_globals.append(name)
