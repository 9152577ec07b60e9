extends Node
## Tells the app what the game can be controlled with: its input actions, which some games only make
## as they run, and whether it shows touch buttons of its own.

const Bridge := preload("../bridge.gd")

var _bridge: Bridge
var _known_actions: Array[StringName] = []


func _init(bridge: Bridge) -> void:
	_bridge = bridge


func _enter_tree() -> void:
	get_tree().node_added.connect(_on_node_added)


func announce_actions() -> void:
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
	if node is TouchScreenButton and node.action and not node.draw.is_connected(_on_button_drawn):
		node.draw.connect(_on_button_drawn, CONNECT_ONE_SHOT)


func _on_button_drawn() -> void:
	_bridge.post("own-controls")
