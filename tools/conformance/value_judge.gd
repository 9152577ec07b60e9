extends Node
## Reads pairs of value texts with the engine's own parser and tells which differ in type or value.


class StandInLoader:
	extends ResourceFormatLoader

	func _get_recognized_extensions() -> PackedStringArray:
		return ["stand_in"]

	func _load(_path: String, _original: String, _threads: bool, _cache_mode: int) -> Variant:
		return Resource.new()


var _loader := StandInLoader.new()


func _enter_tree() -> void:
	ResourceLoader.add_resource_format_loader(_loader, true)
	get_parent().register("unequal", _unequal)


func _exit_tree() -> void:
	ResourceLoader.remove_resource_format_loader(_loader)


func _unequal(message: Dictionary) -> Array[int]:
	var found: Array[int] = []
	for index: int in message.pairs.size():
		# In brackets, a text that does not parse can be told from `null`.
		var original: Variant = str_to_var("[%s\n]" % message.pairs[index][0])
		var ours: Variant = str_to_var("[%s\n]" % message.pairs[index][1])
		if original == null or not _same(original, ours):
			found.append(index)
	return found


func _same(a: Variant, b: Variant) -> bool:
	if typeof(a) != typeof(b):
		return false
	if a is Array:
		var same_at := func(index: int) -> bool: return _same(a[index], b[index])
		return a.is_same_typed(b) and a.size() == b.size() and range(a.size()).all(same_at)
	if a is Dictionary:
		return a.is_same_typed(b) and _same(a.keys(), b.keys()) and _same(a.values(), b.values())
	if a is MissingResource and b is MissingResource:
		return _same(_fields(a), _fields(b))
	return a == b or var_to_bytes(a) == var_to_bytes(b)


func _fields(object: Object) -> Dictionary:
	var fields := {}
	for property: Dictionary in object.get_property_list():
		fields[property.name] = object.get(property.name)
	return fields
