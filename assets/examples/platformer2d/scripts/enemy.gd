class_name Enemy
extends Area2D
## Hurts the fox, unless the fox lands on top of it.

## In pixels a second.
@export_range(0.0, 400.0, 5.0) var speed: float = 90.0

@onready var home: Vector2 = global_position
@onready var sprite: AnimatedSprite2D = $Sprite
@onready var _stomp_sound: AudioStreamPlayer = $StompSound


func _on_body_entered(body: Node2D) -> void:
	var player := body as Player
	if not player or not is_physics_processing():
		return
	if player.velocity.y > 0.0 and player.global_position.y < global_position.y:
		player.jump()
		_flatten()
	else:
		player.hurt()


func _flatten() -> void:
	set_physics_process(false)
	_stomp_sound.play()
	var tween := create_tween()
	tween.tween_property(sprite, "scale", Vector2(1.4, 0.25), 0.08)
	tween.tween_property(sprite, "modulate:a", 0.0, 0.3)
	tween.tween_callback(queue_free)
