extends ResourceFormatLoader
## Answers a checked script's preloads of scenes. Only their type matters to the check, and loading
## a real one would take long and compile its scripts, the checked one among them.

var _given: Array[PackedScene] = []


func _get_recognized_extensions() -> PackedStringArray:
	return ["tscn", "scn"]


func _handles_type(type: StringName) -> bool:
	return type == &"PackedScene"


func _load(_path: String, _original_path: String, _sub_threads: bool, _cache_mode: int) -> Variant:
	_given.append(PackedScene.new())
	return _given.back()


## Frees the scenes' paths, so that later loads get the real ones.
func withdraw() -> void:
	for scene in _given:
		scene.resource_path = ""
