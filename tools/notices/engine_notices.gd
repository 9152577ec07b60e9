extends SceneTree


func _init() -> void:
	var notices := {
		"parts": Engine.get_copyright_info(),
		"licences": Engine.get_license_info(),
	}
	print(JSON.stringify(notices))
	quit()
