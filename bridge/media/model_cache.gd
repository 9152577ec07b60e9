extends Object
## Built models in the engine's own binary files. Loading one spares the next start both reading
## the model and compiling the code that does so.

const Source := preload("source.gd")

## Raise this with any change to how models are built.
const VERSION := 1


## Null unless the model was built before, from files that are all still the same.
static func find(source: Source) -> Resource:
	var notes := FileAccess.open(_file_for(source) + ".notes", FileAccess.READ)
	var noted: Variant = notes.get_var() if notes else null
	if noted is not Dictionary or noted.inputs != _fingerprints(noted.inputs.keys()):
		return null
	for image: String in noted.images:
		source.use_image(image)
	# The file names these by path, and the engine finds them for as long as they are held.
	var linked: Array = noted.links.map(source.linked)
	if not linked.all(is_instance_valid) or linked.map(_path_of) != noted.paths:
		source.links.clear()
		return null
	return ResourceLoader.load(_file_for(source), "", ResourceLoader.CACHE_MODE_IGNORE)


static func keep(source: Source, model: Resource) -> void:
	if not source.is_repeatable or not source.links.values().all(_is_only_named):
		return
	var file := _file_for(source)
	var noted := {
		"inputs": _fingerprints([Source.file_of(source.path)] + source.inputs),
		"images": source.images,
		"links": source.links.keys(),
		"paths": source.links.values().map(_path_of),
	}
	# The notes go first and come back last, so that they never speak for a file that is not whole.
	DirAccess.remove_absolute(file + ".notes")
	var draft := FileAccess.open(file + ".tmp", FileAccess.WRITE)
	if draft and draft.store_var(noted) and ResourceSaver.save(model, file) == OK:
		draft.close()
		DirAccess.rename_absolute(file + ".tmp", file + ".notes")


static func _file_for(source: Source) -> String:
	var recipe := hash([VERSION, Engine.get_version_info().hex, source.importer, source.params])
	var name := "%s-%x.res" % [Source.file_of(source.path).md5_text(), recipe]
	return GameEditorRuntime.config.cacheFolder.path_join(name)


static func _fingerprints(files: Array) -> Dictionary:
	var found := {}
	for file: String in files:
		if not FileAccess.file_exists(file):
			found[file] = null
		else:
			var is_ours := file.begins_with(GameEditorRuntime.config.cacheFolder)
			found[file] = str(FileAccess.get_modified_time(file)) if is_ours else FileAccess.get_md5(file)
	return found


## Other resources, such as a bone map, shape the model, and may change without its knowing.
static func _is_only_named(resource: Resource) -> bool:
	return resource is Texture2D or resource is Material


static func _path_of(resource: Resource) -> String:
	return resource.resource_path
