extends Node
## Turns the app's touches and on-screen buttons into the events that a game listens for.

const Bridge := preload("../bridge.gd")

# A game that checks the kind of event most often expects a key.
const PREFERRED_EVENTS := ["InputEventKey", "InputEventMouseButton", "InputEventJoypadButton"]

var _fingers: Dictionary[int, Vector2] = {}
var _pointer := Vector2.INF
# What is held, with the process and physics frames in which it was pressed.
var _held: Dictionary[String, Vector2i] = {}
var _releases: Dictionary[String, InputEvent] = {}


func _init(bridge: Bridge) -> void:
	bridge.register("touch", _touch)
	bridge.register("press", _press)


## A quick tap stays down until both kinds of frame have seen it.
func _process(_delta: float) -> void:
	for input: String in _releases.keys():
		var age: Vector2i = _frames() - _held[input]
		if age.x > 1 and (age.y > 1 or Engine.time_scale == 0):
			_release_now(input)


## `{ index, phase: "down" | "move" | "up" | "cancel", x, y }`, in parts of the window.
func _touch(message: Dictionary) -> void:
	var index: int = message.index
	var position := Vector2(message.x, message.y) * Vector2(get_window().size)
	if message.phase != "down" and not _fingers.has(index):
		return
	_point_at(position)
	if message.phase == "move":
		var drag := InputEventScreenDrag.new()
		drag.index = index
		drag.position = position
		drag.relative = position - _fingers[index]
		drag.screen_relative = drag.relative
		_fingers[index] = position
		Input.parse_input_event(drag)
		return
	var touch := InputEventScreenTouch.new()
	touch.index = index
	touch.position = position
	touch.pressed = message.phase == "down"
	touch.canceled = message.phase == "cancel"
	_fingers.erase(index)
	if touch.pressed:
		_fingers[index] = position
	_send("finger %d" % index, touch)


## `{ action | key, strength }`, where a strength of 0 lets go.
func _press(message: Dictionary) -> void:
	var input := "key " + str(message.key) if message.has("key") else "action " + str(message.action)
	var event := _key_event(message.key) if message.has("key") else _action_event(message.action)
	event.set("pressed", message.strength > 0)
	event.set("strength", message.strength)
	var is_down := _held.has(input) and not _releases.has(input)
	if event is InputEventAction or event.is_pressed() != is_down:
		_send(input, event)


func _send(input: String, event: InputEvent) -> void:
	if event.is_pressed():
		if _releases.has(input):
			_release_now(input)
		_held.get_or_add(input, _frames())
		Input.parse_input_event(event)
	elif _held.has(input):
		_releases[input] = event


func _release_now(input: String) -> void:
	Input.parse_input_event(_releases[input])
	_releases.erase(input)
	_held.erase(input)


func _frames() -> Vector2i:
	return Vector2i(Engine.get_process_frames(), Engine.get_physics_frames())


func _point_at(position: Vector2) -> void:
	_pointer = position
	# There the engine asks the display, not its own events, where the mouse is.
	if DisplayServer.get_name() == "X11" and Input.mouse_mode != Input.MOUSE_MODE_CAPTURED:
		Input.warp_mouse(position)


func _key_event(key_name: String) -> InputEvent:
	var event := InputEventKey.new()
	event.keycode = OS.find_keycode_from_string(key_name)
	event.physical_keycode = event.keycode
	return event


## The action's own key or button; or the bare action, which alone can carry a stick's strength.
func _action_event(action: String) -> InputEvent:
	var bound: Array = InputMap.action_get_events(action) if InputMap.has_action(action) else []
	var kinds := bound.map(func(event: InputEvent) -> String: return event.get_class())
	var is_analogue := "InputEventJoypadMotion" in kinds and not action.begins_with("ui_")
	for kind: String in PREFERRED_EVENTS:
		if kind in kinds and not is_analogue:
			return _completed(bound[kinds.find(kind)].duplicate())
	var bare := InputEventAction.new()
	bare.action = action
	return bare


## A bound event holds only what is matched; a real one holds more.
func _completed(event: InputEvent) -> InputEvent:
	event.device = maxi(event.device, 0)
	if event is InputEventKey:
		event.keycode = event.keycode if event.keycode else event.physical_keycode
		event.physical_keycode = event.physical_keycode if event.physical_keycode else event.keycode
	elif event is InputEventMouseButton:
		event.position = _pointer if _pointer.is_finite() else get_window().size / 2.0
		event.global_position = event.position
		event.double_click = false
	return event
