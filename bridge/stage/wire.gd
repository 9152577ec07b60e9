extends RefCounted
## Decodes values from the app. A value is in the form of `JSON.to_native`, which makes no
## objects, or else a list whose first item says what it is.

var _files: Dictionary
var _parts: Dictionary


## `files` holds resources by path, and `parts` each file's built-in resources by id.
func _init(files: Dictionary, parts: Dictionary) -> void:
	_files = files
	_parts = parts


static func create_resource(type: String) -> Resource:
	if ClassDB.is_parent_class(type, "Resource") and ClassDB.can_instantiate(type):
		return ClassDB.instantiate(type)
	return null


## Like the engine's own loaders, gives a container the element types that the property has.
static func assign(object: Object, key: String, value: Variant) -> void:
	if value is Array or value is Dictionary:
		var present: Variant = object.get(key)
		if typeof(present) == typeof(value) and present.is_typed():
			var typed: Variant = present.duplicate()
			typed.assign(value)
			value = typed
	object.set(key, value)


func decode(value: Variant) -> Variant:
	if value is not Array:
		return JSON.to_native(value)
	match value[0]:
		"file":
			return _files.get(value[1])
		"part":
			return _parts.get(value[1], {}).get(value[2])
		"bytes":
			return Marshalls.base64_to_raw(value[1])
		"array":
			return value[1].map(decode)
		"dictionary":
			var entries := {}
			for i in range(0, value[1].size(), 2):
				entries[decode(value[1][i])] = decode(value[1][i + 1])
			return entries
		"object":
			return fill(create_resource(value[1]), value[2])
		"numbers":
			var numbers: Array = value[2].map(_to_number)
			if value[1] == "float":
				return numbers[0]
			return JSON.to_native({"type": value[1], "args": numbers})
	return null


## `props` is `[[key, value], ...]`.
func decode_props(props: Array) -> Dictionary:
	var values := {}
	for prop: Array in props:
		values[prop[0]] = decode(prop[1])
	return values


func fill(resource: Resource, props: Array) -> Resource:
	if resource:
		for prop: Array in props:
			assign(resource, prop[0], decode(prop[1]))
	return resource


static func _to_number(number: Variant) -> float:
	return {"Infinity": INF, "-Infinity": -INF, "NaN": NAN}[number] if number is String else number
