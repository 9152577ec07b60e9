extends Enemy
## Walks to and fro.

## How far it walks to each side, in pixels.
@export_range(0.0, 600.0, 10.0) var reach: float = 140.0

var _direction: float = -1.0


func _physics_process(delta: float) -> void:
	global_position.x += _direction * speed * delta
	if (global_position.x - home.x) * _direction > reach:
		_direction = -_direction
	sprite.flip_h = _direction < 0.0
