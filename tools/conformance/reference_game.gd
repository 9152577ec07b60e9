extends SceneTree
## Lets the game run for as many frames as the first argument says. Where there is a picture, it is
## then saved under the second.


func _initialize() -> void:
	var arguments := OS.get_cmdline_user_args()
	if not current_scene:
		quit()
		return
	root.tree_exiting.connect(printerr.bind("END OF THE RUN"))
	for frame in int(arguments[0]):
		await process_frame
	if DisplayServer.get_name() != "headless":
		RenderingServer.force_draw()
		root.get_texture().get_image().save_png(arguments[1])
	quit()
