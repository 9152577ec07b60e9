extends ResourceFormatLoader
## Answers the game's loads of files that Godot's editor would have imported.

const Content := preload("../content.gd")
const CsvTranslations := preload("../media/csv_translations.gd")
const Media := preload("../media/media.gd")

const NOT_IMPORTED := ["keep", "skip"]
const TRANSLATION := "csv_translation"
const C_SHARP := "c_sharp"


func _get_recognized_extensions() -> PackedStringArray:
	var extensions := PackedStringArray()
	for group: Array in Media.IMPORTER_EXTENSIONS.values():
		extensions.append_array(group)
	return extensions


## A scene asks with a type, and gets a stand-in for a missing file. A script's `load` gets null.
func _recognize_path(path: String, type: StringName) -> bool:
	return _importer_of(path) and (type or _exists(path))


func _exists(path: String) -> bool:
	return FileAccess.file_exists(path) or _importer_of(path) == TRANSLATION


func _get_resource_type(path: String) -> String:
	var importer := _importer_of(path)
	if importer == TRANSLATION:
		return "Translation"
	return _import_field(path, "type", Media.type_of(importer)) if importer else ""


func _get_resource_uid(path: String) -> int:
	var uid: Variant = Content.mounted.uids.find_key(path)
	return ResourceUID.text_to_id(uid) if uid else ResourceUID.INVALID_ID


func _load(path: String, _original: String, _use_threads: bool, _cache_mode: int) -> Variant:
	var importer := _importer_of(path)
	if importer == TRANSLATION:
		var translation := CsvTranslations.read(path, _params_of(CsvTranslations.table_of(path)))
		if translation:
			return translation
		return ERR_FILE_NOT_FOUND
	if importer == C_SHARP:
		GameEditorRuntime.report(path, "C# cannot run here. Write this script in GDScript.")
		return _empty_script()
	var on_disk: String = Content.mounted.spellings.get(path, path)
	var options := {"importer": importer, "params": _params_of(path)}
	var resource := Media.load_source(on_disk, options, _load_linked)
	return resource if resource else _stand_in(_get_resource_type(path))


func _load_linked(path: String) -> Resource:
	if path.begins_with("uid://") and not ResourceUID.has_id(ResourceUID.text_to_id(path)):
		return null
	return load(path) if ResourceLoader.exists(path) else null


## "" for a file that the engine loads by itself, or that is not there.
func _importer_of(path: String) -> String:
	if not path.begins_with("res://"):
		return ""
	if path.ends_with(".cs"):
		return C_SHARP
	if path.ends_with(".translation"):
		return TRANSLATION if FileAccess.file_exists(CsvTranslations.table_of(path)) else ""
	var importer := _import_field(path, "importer", Media.default_importer(path))
	return "" if importer in NOT_IMPORTED or importer == TRANSLATION else importer


## Reads the .import file as text, since parsing it loads the resources that its options name.
func _import_field(path: String, key: String, default: String) -> String:
	if not FileAccess.file_exists(path + ".import"):
		return default
	var halves := FileAccess.get_file_as_string(path + ".import").split('\n%s="' % key, true, 1)
	return halves[1].get_slice('"', 0) if halves.size() > 1 else default


func _params_of(path: String) -> Dictionary:
	var file := ConfigFile.new()
	if file.load(path + ".import") != OK or not file.has_section("params"):
		return ProjectSettings.get_setting("importer_defaults/" + Media.default_importer(path), {})
	var params := {}
	for key in file.get_section_keys("params"):
		params[key] = file.get_value("params", key)
	return params


func _empty_script() -> GDScript:
	var script := GDScript.new()
	script.source_code = "extends Object"
	script.reload()
	return script


## One unreadable file would else fail every scene that names it. It is in the Errors panel.
func _stand_in(type: String) -> Resource:
	if type == "PackedScene":
		var scene := PackedScene.new()
		var root := Node3D.new()
		root.name = "Unreadable"
		scene.pack(root)
		root.free()
		return scene
	if ClassDB.is_parent_class(type, "Texture2D"):
		return PlaceholderTexture2D.new()
	if ClassDB.is_parent_class(type, "AudioStream"):
		return AudioStreamWAV.new()
	var is_known := ClassDB.is_parent_class(type, "Resource") and ClassDB.can_instantiate(type)
	return ClassDB.instantiate(type) if is_known else Resource.new()
