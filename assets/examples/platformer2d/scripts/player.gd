class_name Player
extends CharacterBody2D
## The fox. Select it and change these values in the Inspector.

## Top speed, in pixels a second.
@export_range(100.0, 1000.0, 10.0) var run_speed: float = 400.0
@export_range(500.0, 8000.0, 100.0) var acceleration: float = 3600.0
@export_range(300.0, 1600.0, 10.0) var jump_speed: float = 920.0
## A jump pressed this many seconds early or late still counts.
@export_range(0.0, 0.3, 0.01) var jump_grace: float = 0.12

var _since_floor: float = 0.0
var _since_jump_press: float = INF

@onready var respawn_point: Vector2 = global_position
@onready var _sprite: AnimatedSprite2D = $Sprite
@onready var _dust: CPUParticles2D = $Dust
@onready var _jump_sound: AudioStreamPlayer = $JumpSound
@onready var _hurt_sound: AudioStreamPlayer = $HurtSound


func _physics_process(delta: float) -> void:
	var direction := Input.get_axis("move_left", "move_right")
	velocity.x = move_toward(velocity.x, direction * run_speed, acceleration * delta)
	velocity += get_gravity() * delta
	# Letting go of the button early makes a lower jump.
	if velocity.y < 0.0 and not Input.is_action_pressed("jump"):
		velocity += get_gravity() * delta

	_since_floor = 0.0 if is_on_floor() else _since_floor + delta
	_since_jump_press += delta
	if Input.is_action_just_pressed("jump"):
		_since_jump_press = 0.0
	if _since_floor <= jump_grace and _since_jump_press <= jump_grace:
		_jump_sound.play()
		jump()

	var fall_speed := velocity.y
	move_and_slide()
	if is_on_floor() and fall_speed > 300.0:
		_squash(Vector2(1.25, 0.75))
	_animate(direction)


func jump() -> void:
	velocity.y = -jump_speed
	_since_floor = INF
	_since_jump_press = INF
	_squash(Vector2(0.8, 1.2))


## Fades out, then comes back at the last lantern.
func hurt() -> void:
	if not is_physics_processing():
		return
	set_physics_process(false)
	velocity = Vector2.ZERO
	_hurt_sound.play()
	var tween := create_tween()
	tween.tween_property(self, "modulate", Color(1.0, 0.3, 0.3, 0.0), 0.35)
	tween.tween_callback(set_global_position.bind(respawn_point))
	tween.tween_property(self, "modulate", Color.WHITE, 0.25)
	tween.tween_callback(set_physics_process.bind(true))


func _animate(direction: float) -> void:
	if direction != 0.0:
		_sprite.flip_h = direction < 0.0
	if is_on_floor():
		_sprite.play("idle" if direction == 0.0 else "run")
	else:
		_sprite.play("jump" if velocity.y < 0.0 else "fall")
	_dust.emitting = _sprite.animation == "run"


func _squash(amount: Vector2) -> void:
	create_tween().tween_property(_sprite, "scale", Vector2.ONE, 0.18).from(amount)
