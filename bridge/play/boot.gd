extends Theme
## Stands in for the project theme, which is the first thing that the engine loads once scripts can
## run. So the project's files and media are there for its font, audio buses and environment too.

const BinaryScenes := preload("binary_scenes.gd")
const Content := preload("../content.gd")
const Loader := preload("loader.gd")


func _init() -> void:
	Content.mount(GameEditorRuntime.config.content)
	ResourceLoader.add_resource_format_loader(Loader.new(), true)
	if Engine.get_version_info().minor == 5:
		ResourceLoader.add_resource_format_loader(BinaryScenes.new(), true)
