extends Object
## Reads a glTF file into the nodes that Godot's importer starts from. Buffers and images are
## handed to the engine ready-made, so that no `uri` in the file reaches the resource loader.

const Media := preload("../media.gd")
const Source := preload("../source.gd")
const Textures := preload("../textures.gd")

const GLB_MAGIC := 0x46546C67
const GLB_JSON_AT := 20
const CHUNK_HEADER_BYTES := 8
const NEWEST_NAMING := 2
const DISCARD_IMAGES := 0
const EXTRACT_IMAGES := 1


## Null where the file cannot be read.
static func parse(source: Source, document: GLTFDocument, flags: int) -> GLTFState:
	var chunks := _split(Source.read(source.path))
	var reader := JSON.new()
	if reader.parse(chunks[0].get_string_from_utf8()) != OK or reader.data is not Dictionary:
		return null
	var json: Dictionary = reader.data
	var state := GLTFState.new()
	state.filename = source.path.get_file().get_basename()
	state.import_as_skeleton_bones = source.option("nodes/import_as_skeleton_bones", false)
	state.buffers = _read_buffers(source, json, chunks[1])
	if source.failed:
		return null
	state.set_images(_read_images(source, json, state.buffers))
	json.erase("buffers")
	json.erase("images")
	json.get_or_add("scene", 0)
	_follow_old_naming(source, json, state)
	var text := JSON.stringify(json, "", false, true).to_utf8_buffer()
	return state if document.append_from_buffer(text, "", state, flags) == OK else null


## An .import file without the key dates from the first rules; a file with none gets the newest.
static func naming_version(source: Source) -> int:
	var was_imported := Source.exists(source.input(source.path + ".import"))
	return source.option("gltf/naming_version", 0 if was_imported else NEWEST_NAMING)


## The JSON and the binary chunk.
static func _split(bytes: PackedByteArray) -> Array[PackedByteArray]:
	if bytes.size() < GLB_JSON_AT or bytes.decode_u32(0) != GLB_MAGIC:
		return [bytes, PackedByteArray()]
	var json_end := GLB_JSON_AT + bytes.decode_u32(GLB_JSON_AT - CHUNK_HEADER_BYTES)
	return [bytes.slice(GLB_JSON_AT, json_end), bytes.slice(json_end + CHUNK_HEADER_BYTES)]


static func _read_buffers(
	source: Source, json: Dictionary, binary_chunk: PackedByteArray
) -> Array[PackedByteArray]:
	var buffers: Array[PackedByteArray] = []
	for buffer: Dictionary in json.get("buffers", []):
		var uri: String = buffer.get("uri", "")
		if not uri:
			buffers.append(binary_chunk)
		elif uri.begins_with("data:"):
			buffers.append(_decode_data_uri(uri))
		else:
			uri = uri.uri_file_decode()
			buffers.append(Source.read(source.input(source.beside(uri))))
			if buffers[-1].is_empty():
				source.fail('This model needs "%s". Add that file to the project.' % uri)
	return buffers


static func _decode_data_uri(uri: String) -> PackedByteArray:
	return Marshalls.base64_to_raw(uri.get_slice(",", 1))


static func _read_images(source: Source, json: Dictionary, buffers: Array) -> Array[Texture2D]:
	var textures: Array[Texture2D] = []
	var names := PackedStringArray()
	for image: Dictionary in json.get("images", []):
		var name := str(image.get("name", "")).get_file().get_basename().validate_filename()
		name = name if name else str(names.size())
		while name in names:
			name += "_%d" % names.size()
		names.append(name)
		var uri: String = image.get("uri", "")
		if uri.begins_with("data:"):
			textures.append(_read_embedded(source, name, _decode_data_uri(uri)))
		elif uri:
			textures.append(Media.load_texture_of(source, uri.uri_file_decode()))
		else:
			var view: Dictionary = json.bufferViews[image.bufferView]
			var from: int = view.get("byteOffset", 0)
			var bytes: PackedByteArray = buffers[view.buffer].slice(from, from + view.byteLength)
			textures.append(_read_embedded(source, name, bytes))
	return textures


## Godot's editor puts embedded images in files beside the model, where people then change them.
static func _read_embedded(source: Source, name: String, bytes: PackedByteArray) -> Texture2D:
	var handling: int = source.option("gltf/embedded_image_handling", EXTRACT_IMAGES)
	if handling == DISCARD_IMAGES:
		return null
	for extension: String in ["png", "jpg", "webp"]:
		var extracted := "%s_%s.%s" % [source.path.get_basename(), name, extension]
		var is_there := [extracted + ".import", extracted].map(source.input).all(Source.exists)
		if handling == EXTRACT_IMAGES and is_there:
			return source.linked(extracted) as Texture2D
	var image := Source.new(source.path, {"mipmaps/generate": true}, Callable())
	var key := "%s::%s" % [source.path, name]
	var texture := Textures.from_bytes(image, key, bytes)
	source.inputs.append(Textures.TextureCache.file_for(key))
	source.is_repeatable = source.is_repeatable and texture != null
	return texture


## Scenes override a model's nodes by path, so each must get the name that it had when the scene was
## made. The engine applies only its newest rules; the file is changed to give the older results.
static func _follow_old_naming(source: Source, json: Dictionary, state: GLTFState) -> void:
	var nodes: Array = json.get("nodes", [])
	if naming_version(source) >= NEWEST_NAMING or not json.get("scenes"):
		return
	var scene: Dictionary = json.scenes[json.scene]
	var children := {}
	for node: Dictionary in nodes:
		for child: int in node.get("children", []):
			children[child] = true
	scene.nodes = range(nodes.size()).filter(func(at: int) -> bool: return not children.has(at))
	for skin: Dictionary in json.get("skins", []).duplicate():
		var bones := _with_descendants(nodes, skin.joints)
		if bones.size() > skin.joints.size():
			json.skins.append({"joints": bones})
	if naming_version(source) == 0:
		var name: String = scene.get("name", "")
		var is_unnamed := not name or name.begins_with("Scene")
		state.set_unique_names([(state.filename if is_unnamed else name).validate_node_name()])


## Under the older rules whatever hangs from a bone is a bone too, but for skinned meshes.
static func _with_descendants(nodes: Array, joints: Array) -> Array:
	var bones := {}
	var waiting := joints.duplicate()
	while waiting:
		var at: int = waiting.pop_back()
		var node: Dictionary = nodes[at]
		if not bones.has(at) and (node.has("children") or not node.has_all(["skin", "mesh"])):
			bones[at] = true
			waiting.append_array(node.get("children", []))
	return bones.keys()
