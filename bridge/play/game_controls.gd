extends Node
## Tells the app what the game can be controlled with: its input actions, which some games only make
## as they run, and whether it shows touch buttons of its own.

const Bridge := preload("../bridge.gd")

const OWN_BUTTONS := &"_game_editor_touch_buttons"

var _bridge: Bridge
var _known_actions: Array[StringName] = []
var _has_own := false


func _init(bridge: Bridge) -> void:
	_bridge = bridge


func _enter_tree() -> void:
	get_tree().node_added.connect(_on_node_added)


func announce_changes() -> void:
	# Once seen they count for the whole run, so that a pause menu does not bring the app's back.
	if not _has_own and get_tree().get_nodes_in_group(OWN_BUTTONS).any(_is_in_reach):
		_has_own = true
		_bridge.post("own-controls")
	var actions := InputMap.get_actions()
	if actions != _known_actions:
		_known_actions = actions
		_bridge.post("actions", {"actions": actions.map(_describe)})


func _describe(action: StringName) -> Dictionary:
	var keys := PackedStringArray()
	var is_click := false
	for event in InputMap.action_get_events(action):
		if event is InputEventKey:
			var code: Key = event.physical_keycode if event.physical_keycode else event.keycode
			keys.append(OS.get_keycode_string(code).to_upper())
		elif event is InputEventMouseButton and event.device < 0:
			is_click = is_click or event.button_index == MOUSE_BUTTON_LEFT
	return {"name": action, "keys": keys, "isClick": is_click}


func _on_node_added(node: Node) -> void:
	if node is TouchScreenButton:
		node.add_to_group(OWN_BUTTONS)


## Buttons placed for another screen size may lie outside the picture.
func _is_in_reach(button: TouchScreenButton) -> bool:
	var texture := button.texture_normal
	if not (button.action and button.is_visible_in_tree() and (texture or button.shape)):
		return false
	var centre := texture.get_size() / 2 if texture else Vector2.ZERO
	return button.get_viewport_rect().has_point(button.get_global_transform_with_canvas() * centre)
