extends Node
## The bridge part that answers `describe-classes`.

const Describer := preload("class_describer.gd")

var _describer := Describer.new()


func _enter_tree() -> void:
	get_parent().register("describe-classes", _describe)


## What a class warns of when it is made has nothing to do with the user's project.
func _describe(request: Dictionary) -> Dictionary:
	var page := {}
	GameEditorRuntime.logger.capture(func() -> void: page.merge(_describer.describe(request)))
	return page
