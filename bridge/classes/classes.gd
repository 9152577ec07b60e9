extends Node
## The bridge part that answers `describe-classes`.

const Describer := preload("class_describer.gd")

var _describer := Describer.new()


func _enter_tree() -> void:
	get_parent().register("describe-classes", _describer.describe)
