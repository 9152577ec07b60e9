extends ResourceFormatLoader
## In Recovery, answers every load by path with an empty resource. An error would not do: the
## engine would then try its own loaders, which run the code that a file holds.


func _recognize_path(path: String, _type: StringName) -> bool:
	return not path.simplify_path().begins_with("res://.godot/bridge/")


func _exists(_path: String) -> bool:
	return false


func _load(_path: String, _original: String, _use_threads: bool, _cache_mode: int) -> Variant:
	return Resource.new()
