extends Object
## Applies the settings that the engine reads before it can load a project's media. The pack leaves
## them blank and passes their values on.


static func apply(settings: Dictionary) -> void:
	for key: String in settings:
		ProjectSettings.set_setting(key, settings[key])
		if key.begins_with("shader_globals/"):
			_set_shader_texture(key.get_slice("/", 1), settings[key].value)
	for path: String in settings.get("internationalization/locale/translations", []):
		var translation := load(path) as Translation
		if translation:
			TranslationServer.add_translation(translation)
	_load_theme(settings.get("gui/theme/custom", ""))


static func _set_shader_texture(name: String, path: String) -> void:
	if path:
		RenderingServer.global_shader_parameter_set(name, load(path))


## Reads the theme into the stand-in, so that a game that loads it by path gets the one in use.
static func _load_theme(path: String) -> void:
	var theme := ThemeDB.get_project_theme()
	theme.set_script(null)
	ProjectSettings.set_setting("gui/theme/custom", path)
	if path:
		theme.take_over_path(path)
		ResourceLoader.load(path, "Theme", ResourceLoader.CACHE_MODE_REPLACE)
