extends TextureRect
## An on-screen stick that presses the four move actions.

const NO_FINGER: int = -1

## How far the knob moves for full speed, in pixels.
@export_range(20.0, 200.0, 5.0) var reach: float = 80.0

var _finger: int = NO_FINGER

@onready var _knob: Sprite2D = $Knob


func _input(event: InputEvent) -> void:
	var centre := get_global_rect().get_center()
	var touch := event as InputEventScreenTouch
	var drag := event as InputEventScreenDrag
	if touch and touch.pressed and touch.position.distance_to(centre) < size.x:
		_finger = touch.index
		_tilt(touch.position - centre)
	elif touch and touch.index == _finger:
		_finger = NO_FINGER
		_tilt(Vector2.ZERO)
	elif drag and drag.index == _finger:
		_tilt(drag.position - centre)


# Pressed actions outlive the scene, so let go of them before a restart.
func _exit_tree() -> void:
	_tilt(Vector2.ZERO)


func _tilt(offset: Vector2) -> void:
	var tilt := (offset / reach).limit_length()
	_knob.position = size / 2.0 + tilt * reach
	_press("move_left", -tilt.x)
	_press("move_right", tilt.x)
	_press("move_forward", -tilt.y)
	_press("move_back", tilt.y)


func _press(action: StringName, strength: float) -> void:
	if strength > 0.0:
		Input.action_press(action, strength)
	else:
		Input.action_release(action)
