@tool
extends RefCounted
## Describes the engine's classes in the compact form that core/classes/description.js reads.

const PAGE_SIZE := 60
const HEADINGS := PROPERTY_USAGE_GROUP | PROPERTY_USAGE_SUBGROUP | PROPERTY_USAGE_CATEGORY

# Class name -> { property name: record }, with the inherited properties.
var _records: Dictionary = {}


## The engine's version, and with `from` one page of classes: a running stage is never held up long.
func describe(request: Dictionary) -> Dictionary:
	var info := Engine.get_version_info()
	var version := "%d.%d" % [info.major, info.minor]
	if not request.has("from"):
		return {"version": version}
	var names := class_names(ClassDB.API_CORE)
	var from := int(request.from)
	var classes := {}
	for name: String in names.slice(from, from + PAGE_SIZE):
		classes[name] = [
			ClassDB.get_parent_class(name),
			ClassDB.can_instantiate(name),
			JSON.stringify(_properties_of(name)),
			JSON.stringify(_members_of(name)),
		]
	var singletons := Array(Engine.get_singleton_list()).filter(names.has)
	var page := {"version": version, "singletons": singletons, "classes": classes}
	if from + PAGE_SIZE < names.size():
		page.next = from + PAGE_SIZE
	return page


static func class_names(api: ClassDB.APIType) -> Array:
	var names := Array(ClassDB.get_class_list())
	names.sort()
	return names.filter(func(name: String) -> bool: return ClassDB.class_get_api_type(name) == api)


## Only what scenes and resources hold is ever made: other classes may need a server or a device.
static func make(name: String) -> Object:
	var held := ClassDB.is_parent_class(name, "Node") or ClassDB.is_parent_class(name, "Resource")
	var needs_headset := name.begins_with("OpenXR") and not Engine.is_editor_hint()
	if not held or needs_headset or not ClassDB.can_instantiate(name):
		return null
	return ClassDB.instantiate(name)


static func release(object: Object) -> void:
	if object is Node:
		object.free()


## [name, type, usage, default as text, hint, hint string, class name], without an empty tail.
static func record_of(info: Dictionary, value: Variant) -> Array:
	var text := "" if value == null or _holds_object(value) else var_to_str(value)
	var class_hint := "" if info["class_name"] == info.hint_string else String(info["class_name"])
	var record := [info.name, info.type, info.usage, text, info.hint, info.hint_string, class_hint]
	while record.size() > 3 and not record.back():
		record.pop_back()
	return record


## A theme override has no value of its own, so it starts from the default theme's.
static func starting_value(object: Object, name: String) -> Variant:
	for kind: String in ["color", "constant", "font_size"]:
		if name.begins_with("theme_override_%ss/" % kind):
			return object.call("get_theme_" + kind, name.get_slice("/", 1))
	return object.get(name)


static func _holds_object(value: Variant) -> bool:
	return value is Object or (value is Array and value.any(_holds_object))


## `own` are declared here, `changed` differ from the parent's, and `extra` only an object lists.
func _properties_of(name: String) -> Dictionary:
	var parent := ClassDB.get_parent_class(name)
	if parent != "" and not _records.has(parent):
		_properties_of(parent)
	var records: Dictionary = _records.get(parent, {}).duplicate()
	var object := make(name)
	var listed := {}
	if object:
		for info: Dictionary in object.get_property_list():
			if not info.usage & HEADINGS and info.name != "script":
				listed[info.name] = info

	var changed := []
	for key: String in records:
		if listed.has(key):
			var record := _record_on(object, listed[key], records[key][2])
			if record != records[key]:
				records[key] = record
				changed.append(record)
	var own := []
	for info: Dictionary in ClassDB.class_get_property_list(name, true):
		if info.usage & HEADINGS:
			own.append(record_of(info, null))
		else:
			records[info.name] = _record_on(object, listed.get(info.name, info), info.usage)
			own.append(records[info.name])
	var extra := []
	for key: String in listed:
		if not records.has(key):
			extra.append(record_of(listed[key], starting_value(object, key)))
	release(object)
	_records[name] = records
	return {"own": own, "changed": changed, "extra": extra}


## The declared usage is kept: an object's own depends on its state.
func _record_on(object: Object, info: Dictionary, usage: int) -> Array:
	var has_default: bool = object and usage & PROPERTY_USAGE_DEFAULT and info.type != TYPE_OBJECT
	var value: Variant = object.get(info.name) if has_default else null
	return record_of(info.merged({"usage": usage}, true), value)


func _members_of(name: String) -> Dictionary:
	var constants := []
	for constant: String in ClassDB.class_get_integer_constant_list(name, true):
		var value := ClassDB.class_get_integer_constant(name, constant)
		constants.append([constant, value, ClassDB.class_get_integer_constant_enum(name, constant)])
	return {
		"signals": ClassDB.class_get_signal_list(name, true).map(_signature_of),
		"methods": ClassDB.class_get_method_list(name, true).map(_signature_of),
		"constants": constants,
	}


## [name, return type, flags, ...[argument name, type, default as text]]
func _signature_of(method: Dictionary) -> Array:
	var returned: Dictionary = method["return"]
	var is_void: bool = not returned.type and not returned.usage & PROPERTY_USAGE_NIL_IS_VARIANT
	var signature := [method.name, "void" if is_void else _type_of(returned), method.flags]
	var required: int = method.args.size() - method.default_args.size()
	for index: int in method.args.size():
		var argument := [method.args[index].name, _type_of(method.args[index])]
		if index >= required:
			argument.append(var_to_str(method.default_args[index - required]))
		signature.append(argument)
	return signature


func _type_of(info: Dictionary) -> String:
	if info["class_name"] != &"":
		return info["class_name"]
	if info.type == TYPE_ARRAY and info.hint == PROPERTY_HINT_ARRAY_TYPE:
		return "Array[%s]" % info.hint_string
	return type_string(info.type) if info.type else "Variant"
