extends SceneTree
## Runs in Godot's editor. Once the project is imported, writes the dump of each text scene to the
## file named by the second argument. The first is the bridge's folder.


func _initialize() -> void:
	EditorInterface.get_resource_filesystem().sources_changed.connect(_write, CONNECT_ONE_SHOT)


func _write(_changed: bool) -> void:
	var arguments := OS.get_cmdline_user_args()
	var dumps := {}
	var dumper := _as_tool(arguments[0].path_join("stage/dump.gd"))
	_dump_folder(EditorInterface.get_resource_filesystem().get_filesystem(), dumper, dumps)
	var json := _as_tool(arguments[0].path_join("ascii_json.gd"))
	FileAccess.open(arguments[1], FileAccess.WRITE).store_string(json.call("stringify", dumps))


## The editor sets up the static variables of tool scripts only.
func _as_tool(path: String) -> GDScript:
	var script := GDScript.new()
	script.source_code = "@tool\n" + FileAccess.get_file_as_string(path)
	script.reload()
	return script


func _dump_folder(folder: EditorFileSystemDirectory, dumper: GDScript, dumps: Dictionary) -> void:
	for index in folder.get_file_count():
		var path := folder.get_file_path(index)
		var scene: PackedScene = load(path) if path.ends_with(".tscn") else null
		var instance := scene.instantiate() if scene else null
		if instance:
			dumps[path] = dumper.call("of_tree", instance)
			instance.free()
	for index in folder.get_subdir_count():
		_dump_folder(folder.get_subdir(index), dumper, dumps)
