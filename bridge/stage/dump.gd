extends Object
## A scene's nodes and stored values as JSON, to compare two ways of loading it. Scripts and their
## variables are left out. It uses no other file, so it also runs in a Godot without the bridge.

const LONGEST_TEXT := 200
const TEXT_FILES: Array[String] = ["tscn", "tres", "gdshader"]
const SKIPPED: Array[String] = ["script", "_import_path", "metadata/_custom_type_script"]


## `[{ path, type, groups, properties }]`, in tree order.
static func of_tree(root: Node) -> Array[Dictionary]:
	var nodes: Array[Dictionary] = []
	var seen := {}
	for node: Node in [root] + root.find_children("*"):
		var groups := Array(PackedStringArray(node.get_groups())).filter(
			func(group: String) -> bool: return not group.begins_with("_")
		)
		groups.sort()
		nodes.append({
			"path": str(root.get_path_to(node)),
			"type": node.get_class(),
			"groups": groups,
			"properties": _stored(node, root, seen),
		})
	return nodes


static func _stored(object: Object, root: Node, seen: Dictionary) -> Dictionary:
	var values := {}
	var skipped := SKIPPED + _script_variables(object)
	for property in object.get_property_list():
		var usage: int = property.usage & (PROPERTY_USAGE_STORAGE | PROPERTY_USAGE_SCRIPT_VARIABLE)
		if usage == PROPERTY_USAGE_STORAGE and property.name not in skipped:
			values[property.name] = _value(object.get(property.name), root, seen)
	return values


## In Godot's editor, these are not marked as a script's in the object's own list.
static func _script_variables(object: Object) -> Array:
	var script: Script = object.get_script()
	var variables: Array = script.get_script_property_list() if script else []
	return variables.map(func(variable: Dictionary) -> String: return variable.name)


static func _value(value: Variant, root: Node, seen: Dictionary) -> Variant:
	if typeof(value) == TYPE_NIL or (typeof(value) == TYPE_OBJECT and not is_instance_valid(value)):
		return null
	if value is Node:
		return {"node": str(root.get_path_to(value))}
	if value is Object:
		return _object(value, root, seen)
	if value is Array:
		return value.map(_value.bind(root, seen))
	if value is Dictionary:
		return {"keys": _value(value.keys(), root, seen), "values": _value(value.values(), root, seen)}
	if typeof(value) >= TYPE_PACKED_BYTE_ARRAY and value.size() > LONGEST_TEXT:
		return "%s of %d, hash %d" % [type_string(typeof(value)), value.size(), hash(value)]
	return var_to_str(value)


## What is in a text file or inside a model is given whole, once. Other files are given by path.
static func _object(object: Object, root: Node, seen: Dictionary) -> Variant:
	if object is Script:
		return null
	var path: String = object.resource_path if object is Resource else ""
	var is_text := path.get_slice("::", 0).get_extension() in TEXT_FILES
	var facts := {} if is_text else _facts(object)
	if facts:
		for key: String in facts:
			facts[key] = _value(facts[key], root, seen)
		return facts
	if object is PackedScene or not (is_text or path.is_empty() or "::" in path):
		return {"file": path}
	if seen.has(object):
		return {"same": seen[object]}
	seen[object] = seen.size()
	return {"type": object.get_class(), "properties": _stored(object, root, seen)}


## Importers compress and reorder the data of these, so they are known by what a game can tell.
static func _facts(object: Object) -> Dictionary:
	if object is ArrayMesh:
		var materials := range(object.get_surface_count()).map(object.surface_get_material)
		return {"bounds": object.get_aabb(), "materials": materials}
	if object is Animation:
		return {"length": object.length, "loop": object.loop_mode}
	if object is CompressedTexture2D or object is PortableCompressedTexture2D or object is ImageTexture:
		return {"size": object.get_size()}
	if object is ConcavePolygonShape3D:
		return {"corners": object.get_faces().size()}
	return {}
