@tool
extends RefCounted
## Finds how an object's property list depends on its state, by trying every switch and choice.
## Most classes hide properties only in Godot's editor, so this never runs on a phone.

const Describer := preload("class_describer.gd")

var _class: String
var _switches: Dictionary = {}  # Property name -> its values.
var _known: Dictionary = {}
var _revealed: Array = []


## `conditions`: property -> ways to be shown, each { switch: its values }; none means never.
## `revealed`: properties that only another state lists. `items`: count -> an item's properties.
func probe(name: String) -> Dictionary:
	var object := Describer.make(name)
	if not object:
		return {}
	_class = name
	var base := _concrete_parent()
	var inherited := {}
	for info: Dictionary in ClassDB.class_get_property_list(base):
		inherited[info.name] = true
	for info: Dictionary in object.get_property_list():
		_known[info.name] = true
	Describer.release(object)

	var declared := ClassDB.class_get_property_list(name)
	var shown := _shown_in({})
	for info: Dictionary in declared + shown.values():
		if info.usage & PROPERTY_USAGE_EDITOR and not inherited.has(info.name):
			_add_switch(info)
	var conditions := _conditions(shown)

	# What a class hides of its parent's, whatever its state, is never shown.
	var shown_by_base := _shown_in({}, base)
	for info: Dictionary in ClassDB.class_get_property_list(ClassDB.get_parent_class(name)):
		var could_show: bool = shown_by_base.has(info.name) or not inherited.has(info.name)
		if could_show and info.usage & PROPERTY_USAGE_EDITOR and not shown.has(info.name):
			conditions.get_or_add(info.name, [])

	var items := {}
	for info: Dictionary in shown.values():
		var item := _item_of(info) if info.usage & PROPERTY_USAGE_ARRAY and info.name[0] != "_" else []
		if item:
			items[info.name] = item
	if not conditions and not items:
		return {}
	return {"conditions": conditions, "revealed": _revealed, "items": items}


func _concrete_parent() -> String:
	var name := ClassDB.get_parent_class(_class)
	while not ClassDB.can_instantiate(name):
		name = ClassDB.get_parent_class(name)
	return name


func _add_switch(info: Dictionary) -> void:
	if info.type == TYPE_BOOL:
		_switches[info.name] = [false, true]
	elif info.type == TYPE_INT and info.hint == PROPERTY_HINT_ENUM:
		var values := []
		for option: String in info.hint_string.split(",", false):
			var next: int = values.back() + 1 if values else 0
			values.append(int(option.get_slice(":", 1)) if ":" in option else next)
		_switches[info.name] = values


func _conditions(shown: Dictionary) -> Dictionary:
	var conditions := {}
	# Each { switch: values } that changes the list, with the properties that it hides.
	var turns := {}
	for switch: String in _switches:
		var values_by_key := _values_that_show(switch, {})
		for key: String in values_by_key:
			var values: Array = values_by_key[key]
			var others: Array = _switches[switch].filter(func(v: Variant) -> bool: return v not in values)
			if key == switch or not others:
				continue
			if shown.has(key):
				conditions.get_or_add(key, [{}])[0][switch] = values
				turns.get_or_add({switch: others}, []).append(key)
			else:
				conditions.get_or_add(key, []).append({switch: values})
				turns.get_or_add({switch: values}, [])

	# Some properties need two switches, or come back with a second one.
	var settled := shown.merged(conditions)
	for turn: Dictionary in turns:
		var first: String = turn.keys()[0]
		for switch: String in _switches:
			var values_by_key := _values_that_show(switch, {first: turn[first][0]})
			for key: String in values_by_key:
				if switch != first and (key in turns[turn] or not settled.has(key)):
					conditions.get_or_add(key, []).append(turn.merged({switch: values_by_key[key]}))
	return conditions


func _values_that_show(switch: String, state: Dictionary) -> Dictionary:
	var values_by_key := {}
	for value: Variant in _switches[switch]:
		for key: String in _shown_in(state.merged({switch: value}, true)):
			values_by_key.get_or_add(key, []).append(value)
	return values_by_key


func _shown_in(state: Dictionary, name: String = _class) -> Dictionary:
	var object := Describer.make(name)
	var shown := {}
	if not object:
		return shown
	for key: String in state:
		object.set(key, state[key])
	for info: Dictionary in object.get_property_list():
		if info.usage & PROPERTY_USAGE_EDITOR:
			shown[info.name] = info
			if state and not _known.has(info.name):
				_known[info.name] = true
				_revealed.append(Describer.record_of(info, object.get(info.name)))
	Describer.release(object)
	return shown


## The properties of the first item, named from after its index.
func _item_of(list: Dictionary) -> Array:
	var is_count: bool = list.type == TYPE_INT
	var stem := String(list["class_name"]).get_slice(",", int(is_count))
	var object := Describer.make(_class)
	if is_count or _known.has(list.name + "_count"):
		object.set(list.name if is_count else list.name + "_count", 1)
	elif object is TileSet:
		object.call("add_" + stem.trim_suffix("_"))
	else:
		Describer.release(object)
		return []
	var records := {}
	for info: Dictionary in ClassDB.class_get_property_list(_class) + object.get_property_list():
		if info.usage & PROPERTY_USAGE_EDITOR and info.name.begins_with(stem + "0"):
			var named := info.merged({"name": info.name.trim_prefix(stem + "0")}, true)
			records[info.name] = Describer.record_of(named, object.get(info.name))
	Describer.release(object)
	return records.values()
