extends Object
## A 3D model as a scene, with the steps of Godot's importer that games depend on.

const Animations := preload("animations.gd")
const Gltf := preload("gltf.gd")
const NameHints := preload("name_hints.gd")
const NodeOptions := preload("node_options.gd")
const Nodes := preload("nodes.gd")
const Obj := preload("obj.gd")
const Rescale := preload("rescale.gd")
const Retarget := preload("retarget.gd")
const Source := preload("../source.gd")

const GENERATE_TANGENTS := 8
const NAMED_SKINS := 16


static func read_scene(source: Source) -> Resource:
	var root := _build(source)
	if not root:
		return null
	for node in Nodes.below(root):
		node.owner = root
	var scene := PackedScene.new()
	scene.pack(root)
	root.free()
	return scene


static func read_library(source: Source) -> Resource:
	var root := _build(source)
	if not root:
		return null
	var library := Animations.library_of(root)
	root.free()
	return library


static func _build(source: Source) -> Node:
	var root := _generate(source)
	if not root:
		return null
	_scale(source, root)
	var targets := Animations.find_targets(root)
	NameHints.apply(source, root)
	NodeOptions.apply(source, root)
	Animations.follow_targets(root, targets)
	Animations.apply_options(source, root)
	Retarget.apply(source, root)
	if source.option("import_script/path", ""):
		source.warn("This model's import script needs Godot's own editor, and was left out.")
	return _finish_root(source, root)


static func _generate(source: Source) -> Node:
	var extension := source.path.get_extension().to_lower()
	var flags := GENERATE_TANGENTS if source.option("meshes/ensure_tangents", true) else 0
	flags |= NAMED_SKINS if source.option("skins/use_named_skins", true) else 0
	if extension == "obj":
		return Obj.read_nodes(source)
	if extension in ["gltf", "glb"]:
		var document := GLTFDocument.new()
		var state := Gltf.parse(source, document, flags)
		var root := _generate_from(source, document, state) if state else null
		if root and Gltf.naming_version(source) == 0:
			root.name = state.scene_name
		return root
	# The engine's FBX reader finds textures through the resource loader, so it needs trust.
	if extension == "fbx" and GameEditorRuntime.project_mounted and ClassDB.class_exists("FBXState"):
		var document: GLTFDocument = ClassDB.instantiate("FBXDocument")
		var state: GLTFState = ClassDB.instantiate("FBXState")
		var file := Source.file_of(source.path)
		source.is_repeatable = false
		state.set("allow_geometry_helper_nodes", source.option("fbx/allow_geometry_helper_nodes", false))
		var error := document.append_from_file(file, state, flags, source.path.get_base_dir())
		return _generate_from(source, document, state) if error == OK else null
	source.fail("A .%s model cannot be read here. Export it as .glb and use that file." % extension)
	return null


static func _generate_from(source: Source, document: GLTFDocument, state: GLTFState) -> Node:
	state.create_animations = source.option("animation/import", true)
	return document.generate_scene(
		state,
		source.option("animation/fps", 30.0),
		source.option("animation/trimming", state.is_class("FBXState")),
		source.option("animation/remove_immutable_tracks", true)
	)


static func _scale(source: Source, root: Node) -> void:
	var factor: float = source.option("nodes/root_scale", 1.0)
	if factor == 1.0 or root is not Node3D:
		return
	if source.option("nodes/apply_root_scale", true):
		Rescale.apply(root, factor)
	else:
		root.scale *= factor


static func _finish_root(source: Source, root: Node) -> Node:
	var type: String = source.option("nodes/root_type", "")
	var script := source.linked(source.params.get("nodes/root_script")) as Script
	if type and not ClassDB.class_exists(type):
		source.is_repeatable = false
	for global_class in ProjectSettings.get_global_class_list():
		if global_class.class == type and not script:
			script = source.linked(global_class.path) as Script
	if script and not ClassDB.class_exists(type):
		type = script.get_instance_base_type()
	var is_spatial := ClassDB.class_exists(type) and ClassDB.is_parent_class(type, "Node3D")
	if is_spatial and not root.is_class(type) and ClassDB.can_instantiate(type):
		root = Nodes.replace(root, ClassDB.instantiate(type), root.name)
	if script and not GameEditorRuntime.is_editor_hint():
		root.set_script(script)
	var name: String = source.option("nodes/root_name", "")
	if name and name != "Scene Root":
		root.name = name
	elif root.name.is_empty():
		root.name = source.path.get_file().get_basename()
	return root
