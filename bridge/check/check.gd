extends Node
## Asks Godot's own parser and analyzer what is wrong with a script, without running it.

const EmptyScenes := preload("empty_scenes.gd")

var _drafts: Dictionary[String, GDScript] = {}


func _enter_tree() -> void:
	get_parent().register("check-script", _check)


## Takes `{ path, source, autoloadScripts }` and gives `[{ line, message, severity }]`.
func _check(message: Dictionary) -> Array:
	# Godot takes an autoloaded scene's type from its live node, which here is only a stand-in.
	for autoload: String in message.autoloadScripts:
		ProjectSettings.set_setting("autoload/" + autoload, "*" + message.autoloadScripts[autoload])
	# Compiling runs static initialisers. A last function with an unknown name stops short of that.
	var unknown := "_undeclared_%d" % randi()
	var draft := _draft_of(message.path)
	draft.source_code = "%s\nfunc %s_user(): %s\n" % [message.source, unknown, unknown]
	var scenes := EmptyScenes.new()
	ResourceLoader.add_resource_format_loader(scenes, true)
	var errors := GameEditorRuntime.logger.capture(draft.reload)
	ResourceLoader.remove_resource_format_loader(scenes)
	scenes.withdraw()
	return errors.filter(
		func(error: Dictionary) -> bool:
			return error.file == draft.resource_path and not error.message.contains(unknown)
	)


## Godot counts `a.gdc` as the same class as `a.gd` but caches it apart, so a draft keeps its
## `class_name` and relative paths and is never handed to whoever loads the saved script.
func _draft_of(path: String) -> GDScript:
	if not _drafts.has(path):
		_drafts[path] = GDScript.new()
		_drafts[path].take_over_path(path + "c")
	return _drafts[path]
