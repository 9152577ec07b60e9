class_name Player
extends CharacterBody3D
## The fox. Select it and change these values in the Inspector.

## Top speed, in metres a second.
@export_range(1.0, 15.0, 0.5) var run_speed: float = 5.5
@export_range(5.0, 100.0, 1.0) var acceleration: float = 45.0
@export_range(3.0, 20.0, 0.5) var jump_speed: float = 9.5
## A jump pressed this many seconds early or late still counts.
@export_range(0.0, 0.3, 0.01) var jump_grace: float = 0.14

var _since_floor: float = 0.0
var _since_jump_press: float = INF

@onready var respawn_point: Vector3 = global_position
@onready var _model: Node3D = $Model
@onready var _animations: AnimationPlayer = $Model/AnimationPlayer
@onready var _jump_sound: AudioStreamPlayer = $JumpSound
@onready var _hurt_sound: AudioStreamPlayer = $HurtSound


func _physics_process(delta: float) -> void:
	var stick := Input.get_vector("move_left", "move_right", "move_forward", "move_back")
	var wanted := Vector3(stick.x * run_speed, velocity.y, stick.y * run_speed)
	velocity = velocity.move_toward(wanted, acceleration * delta) + get_gravity() * delta
	# Letting go of the button early makes a lower jump.
	if velocity.y > 0.0 and not Input.is_action_pressed("jump"):
		velocity += get_gravity() * delta * 0.6

	_since_floor = 0.0 if is_on_floor() else _since_floor + delta
	_since_jump_press += delta
	if Input.is_action_just_pressed("jump"):
		_since_jump_press = 0.0
	if _since_floor <= jump_grace and _since_jump_press <= jump_grace:
		_jump_sound.play()
		jump()

	var fall_speed := -velocity.y
	move_and_slide()
	if is_on_floor() and fall_speed > 3.0:
		_squash(Vector3(1.2, 0.75, 1.2))
	_animate(stick, delta)


func jump() -> void:
	velocity.y = jump_speed
	_since_floor = INF
	_since_jump_press = INF
	_squash(Vector3(0.85, 1.2, 0.85))


## Shrinks away, then comes back at the last lantern.
func hurt() -> void:
	if not is_physics_processing():
		return
	set_physics_process(false)
	velocity = Vector3.ZERO
	_hurt_sound.play()
	var tween := create_tween()
	tween.tween_property(_model, "scale", Vector3.ONE * 0.05, 0.3)
	tween.tween_callback(set_global_position.bind(respawn_point))
	tween.tween_property(_model, "scale", Vector3.ONE, 0.4)
	tween.tween_callback(set_physics_process.bind(true))


func _animate(stick: Vector2, delta: float) -> void:
	if stick:
		_model.rotation.y = lerp_angle(_model.rotation.y, atan2(stick.x, stick.y), 14.0 * delta)
	var on_foot := "run" if stick else "idle"
	var animation := on_foot if is_on_floor() else "jump"
	if _animations.current_animation != animation:
		_animations.play(animation, 0.1)


func _squash(amount: Vector3) -> void:
	create_tween().tween_property(_model, "scale", Vector3.ONE, 0.18).from(amount)
