extends Camera3D
## Keeps the distance and angle from its target at which it is placed.

@export var target: Node3D
## Higher values follow more tightly.
@export_range(1.0, 20.0, 0.5) var stiffness: float = 5.0

@onready var _offset: Vector3 = global_position - target.global_position


func _physics_process(delta: float) -> void:
	global_position = global_position.lerp(target.global_position + _offset, stiffness * delta)
