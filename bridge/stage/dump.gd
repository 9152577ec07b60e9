extends Object
## A scene's nodes and stored values as JSON, to compare two ways of loading it. Scripts and their
## variables are left out. It uses no other file, so it also runs in a Godot without the bridge.

const LONGEST_TEXT := 200
const SKIPPED: Array[String] = ["script", "metadata/_custom_type_script"]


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
	for property in object.get_property_list():
		var usage: int = property.usage & (PROPERTY_USAGE_STORAGE | PROPERTY_USAGE_SCRIPT_VARIABLE)
		if usage == PROPERTY_USAGE_STORAGE and property.name not in SKIPPED:
			values[property.name] = _value(object.get(property.name), root, seen)
	return values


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


## What the app builds from a text file is given whole, once. Other files are given by path.
static func _object(object: Object, root: Node, seen: Dictionary) -> Variant:
	if object is Script:
		return null
	var file: String = object.resource_path.get_slice("::", 0) if object is Resource else ""
	if object is PackedScene or file.get_extension() not in ["", "tscn", "tres", "gdshader"]:
		return {"file": file}
	if seen.has(object):
		return {"same": seen[object]}
	seen[object] = seen.size()
	return {"type": object.get_class(), "properties": _stored(object, root, seen)}
