@tool
extends SceneTree
## Writes description.json for tools/describe-classes.js.

const Describer := preload("class_describer.gd")
const StateProbe := preload("state_probe.gd")


func _init() -> void:
	var describer := Describer.new()
	var description := {"classes": {}, "states": {}}
	var page := {"next": 0}
	while page.has("next"):
		page = describer.describe({"from": page.next})
		description.classes.merge(page.classes)
	description.merge(page)
	for name: String in description.classes:
		var states := StateProbe.new().probe(name)
		if states:
			description.states[name] = JSON.stringify(states)
	description.editorClasses = Describer.class_names(ClassDB.API_EDITOR)
	description.settings = JSON.stringify(_settings())
	FileAccess.open("res://description.json", FileAccess.WRITE).store_string(JSON.stringify(description))
	quit()


func _settings() -> Array:
	var records := []
	for info: Dictionary in ProjectSettings.get_property_list():
		if not "/" in info.name or "." in info.name:
			continue
		var is_action: bool = info.name.begins_with("input/")
		var value: Variant = null if is_action else ProjectSettings.property_get_revert(info.name)
		records.append(Describer.record_of(info, value))
	return records
