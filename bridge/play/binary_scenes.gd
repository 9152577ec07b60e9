extends ResourceFormatLoader
## For Godot 4.5, which reads a later version's `libraries/<name>` as no animations. The app converts
## text scenes as it packs them; binary ones are converted here, as they load.

const LIBRARY := "libraries/"
# The engine's own loader takes this type too, so a load with it passes this one by.
const UNCONVERTED := "RefCounted"
# In a scene's node table, a node's property count follows its parent, owner, type, name and instance.
const HEAD_SIZE := 5


func _recognize_path(path: String, type: StringName) -> bool:
	return path.ends_with(".scn") and type != UNCONVERTED and FileAccess.file_exists(path)


func _load(path: String, _original: String, _use_threads: bool, _cache_mode: int) -> Variant:
	var scene := ResourceLoader.load(path, UNCONVERTED, ResourceLoader.CACHE_MODE_IGNORE)
	if scene is not PackedScene:
		return ERR_FILE_CORRUPT
	var bundle: Dictionary = scene.get("_bundled")
	if Array(bundle.names).any(func(name: String) -> bool: return name.begins_with(LIBRARY)):
		scene.set("_bundled", _with_gathered_libraries(bundle))
	# The engine caches a resource only as its path changes.
	scene.set_path_cache("")
	return scene


## Each of a node's library properties comes to set `libraries` to all of them.
static func _with_gathered_libraries(bundle: Dictionary) -> Dictionary:
	var names: PackedStringArray = bundle.names
	var variants: Array = bundle.variants
	var nodes: PackedInt32Array = bundle.nodes
	names.append("libraries")
	var at := HEAD_SIZE
	while at < nodes.size():
		var libraries := {}
		var groups_at := at + 1 + 2 * nodes[at]
		for pair in range(at + 1, groups_at, 2):
			# A property that holds a node has a flag in its name's number.
			var name := names[nodes[pair]] if nodes[pair] < names.size() else ""
			if name.begins_with(LIBRARY):
				libraries[StringName(name.trim_prefix(LIBRARY))] = variants[nodes[pair + 1]]
				nodes[pair] = names.size() - 1
				nodes[pair + 1] = variants.size()
				variants.append(libraries)
		at = groups_at + 1 + nodes[groups_at] + HEAD_SIZE
	return bundle.merged({"names": names, "variants": variants, "nodes": nodes}, true)
