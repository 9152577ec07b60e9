extends RefCounted
## The project's files that the app has sent, as resources. A file arrives after those it uses.

## Noise and gradient textures are filled in some time after they are made.
signal texture_changed

const Media := preload("../media/media.gd")
const Wire := preload("wire.gd")

## The id under which a .tres file's own resource is kept among its sub-resources.
const MAIN := ""

var _files: Dictionary[String, Resource] = {}
var _parts: Dictionary[String, Dictionary] = {}

var wire := Wire.new(_files, _parts)


## A mesh file comes as a node that holds it.
func instantiate(file: String) -> Node:
	if _files.get(file) is Mesh:
		var holder := MeshInstance3D.new()
		holder.mesh = _files[file]
		return holder
	var scene := _files.get(file) as PackedScene
	return scene.instantiate() if scene else null


func add_medium(file: String, options: Dictionary) -> void:
	_keep(file, Media.load_source(file, options, _find_linked))


## A script or a binary resource. Only a trusted project has a pack to load it from.
func add_packed(file: String) -> void:
	# A kind of file that only an editor plugin reads is the game's data, and draws nothing.
	if not ResourceLoader.exists(file):
		return
	var resource := (
		load(file)
		if file.ends_with(".gd")
		else ResourceLoader.load(file, "", ResourceLoader.CACHE_MODE_REPLACE)
	)
	if resource is Script and not resource.can_instantiate():
		return
	_files[file] = _without_game_scripts(resource) if resource is PackedScene else resource


## `resources` is `[{ id, type, props }]`.
func add_resources(file: String, resources: Array) -> void:
	var own: Dictionary = _parts.get_or_add(file, {})
	for entry: Dictionary in resources:
		var resource := Wire.create_resource(entry.type)
		if not resource:
			continue
		own[entry.id] = resource
		if entry.id == MAIN:
			_keep(file, resource)
		else:
			resource.take_over_path("%s::%s" % [file, entry.id])
		if resource is Texture:
			resource.changed.connect(texture_changed.emit, CONNECT_DEFERRED)
		wire.fill(resource, entry.props)


func add_scene(file: String, table: Dictionary) -> void:
	_keep(file, build_scene(table))


## `table` is PackedScene's own node table, so instancing follows the engine's rules.
func build_scene(table: Dictionary) -> PackedScene:
	var variants: Array = table.variants.map(wire.decode)
	for stand_in: Array in table.standIns:
		if variants[stand_in[0]] is not PackedScene:
			variants[stand_in[0]] = _lone_node(stand_in[1])
	var bundle := {
		"version": 3,
		"names": PackedStringArray(table.names),
		"variants": variants,
		"node_count": table.nodeCount,
		"nodes": PackedInt32Array(table.nodes),
		"node_paths": table.parents.map(func(path: String) -> NodePath: return NodePath(path)),
		"conn_count": 0,
		"conns": PackedInt32Array(),
	}
	if table.has("baseScene"):
		bundle["base_scene"] = table.baseScene
	var scene := PackedScene.new()
	scene.set("_bundled", bundle)
	return scene


func patch(file: String, id: String, props: Array) -> void:
	var resource := wire.fill(_parts[file].get(id), props)
	# Setters that are meant for loading, such as that of SpriteFrames, tell nobody.
	if resource:
		resource.emit_changed()


func forget(file: String) -> void:
	_files.erase(file)
	_parts.erase(file)


## Taking the path over makes `load()` answer with this resource too, for includes and tool scripts.
func _keep(file: String, resource: Resource) -> void:
	_files[file] = resource
	if resource:
		resource.take_over_path(file)


## A model's images and materials. The app sends those that the model's import options name.
func _find_linked(file: String) -> Resource:
	if _files.has(file) or Media.default_importer(file) != "texture":
		return _files.get(file)
	return load(file) if GameEditorRuntime.project_mounted else Media.load_source(file, {})


static func _lone_node(type: String) -> PackedScene:
	var node: Node = ClassDB.instantiate(type)
	node.name = type
	var scene := PackedScene.new()
	scene.pack(node)
	node.free()
	return scene


static func _without_game_scripts(scene: PackedScene) -> PackedScene:
	var bundle: Dictionary = scene.get("_bundled")
	var variants: Array = bundle.variants
	for i in variants.size():
		if variants[i] is Script and not variants[i].is_tool():
			variants[i] = null
		elif variants[i] is PackedScene:
			variants[i] = _without_game_scripts(variants[i])
	bundle["conn_count"] = 0
	var copy := PackedScene.new()
	copy.set("_bundled", bundle)
	copy.set_path_cache(scene.resource_path)
	return copy
