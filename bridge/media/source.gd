extends RefCounted
## One media file on its way to being a resource: its bytes, its import options, and the one way in
## which it may reach other files.

# Godot gives mipmaps to an image that it first meets in a model.
static var _first_params := {}
static var _lock := Mutex.new()

var path: String
var importer: String
var params: Dictionary
var failed := false
## For the model cache: the other files on disk that bear on the result, the images and resources
## that it links to, and whether those tell all.
var inputs := []
var images := []
var links := {}
var is_repeatable := true

var _load_linked: Callable


func _init(res_path: String, import_params: Dictionary, load_linked: Callable) -> void:
	path = res_path
	_lock.lock()
	params = import_params if import_params else _first_params.get(path, {})
	_lock.unlock()
	_load_linked = load_linked


## Where a project file lies on disk; "" for a path that leads out of the project.
static func file_of(res_path: String) -> String:
	var inner := res_path.trim_prefix("res://").replace("\\", "/")
	if not res_path.begins_with("res://") or inner.split("/").has(".."):
		return ""
	return GameEditorRuntime.config.projectFolder.path_join(inner)


static func exists(res_path: String) -> bool:
	var file := file_of(res_path)
	return not file.is_empty() and FileAccess.file_exists(file)


static func read(res_path: String) -> PackedByteArray:
	return FileAccess.get_file_as_bytes(file_of(res_path)) if exists(res_path) else PackedByteArray()


## The res:// path of a file that this one names relative to itself.
func beside(relative_path: String) -> String:
	return path.get_base_dir().path_join(relative_path.replace("\\", "/")).simplify_path()


## Notes that the result depends on another project file, or on its absence, and gives the path back.
func input(res_path: String) -> String:
	inputs.append(file_of(res_path))
	return res_path


func use_image(res_path: String) -> void:
	images.append(res_path)
	_lock.lock()
	_first_params[res_path] = {"mipmaps/generate": true}
	_lock.unlock()


## An import option, in the type of its default.
func option(key: String, default: Variant) -> Variant:
	var value: Variant = params.get(key)
	return default if value == null else to_type(value, typeof(default))


## Options that came as JSON hold vectors and rectangles as arrays of numbers.
static func to_type(value: Variant, type: Variant.Type) -> Variant:
	if value is Array and type == TYPE_VECTOR3 and value.size() == 3:
		return Vector3(value[0], value[1], value[2])
	if value is Array and type == TYPE_RECT2I and value.size() == 4:
		return Rect2i(value[0], value[1], value[2], value[3])
	return type_convert(value, type)


## The resource that an option or a file's content names, by path, by UID or as itself.
func linked(reference: Variant) -> Resource:
	if reference is Resource:
		is_repeatable = false
		return reference
	if reference is not String or not reference:
		return null
	links[reference] = _load_linked.call(reference)
	return links[reference]


## A model's options for one of its "nodes", "meshes", "materials" or "animations".
func part(group: String, name: String) -> Dictionary:
	var options: Dictionary = option("_subresources", {}).get(group, {}).get(name, {})
	# Some versions of Godot write null for an option at its default.
	for key: String in options.keys():
		if options[key] == null:
			options.erase(key)
	return options


## The file that stands in for a part of a model, where `feature` is on and the file is there.
func saved_as(options: Dictionary, feature: String) -> Resource:
	if not options.get(feature + "/enabled"):
		return null
	var saved := linked(options.get(feature + "/path"))
	return saved if saved else linked(options.get(feature + "/fallback_path"))


func fail(reason: String) -> Resource:
	failed = true
	is_repeatable = false
	GameEditorRuntime.report(path, reason)
	return null


func warn(message: String) -> void:
	is_repeatable = false
	GameEditorRuntime.report(path, message, "warning")
