class_name Coin
extends Area3D

signal collected(value: int)

@export_range(1, 10) var value: int = 1
@export_range(0.0, 3.0, 0.1) var turns_per_second: float = 0.4

var _is_collected: bool = false

@onready var _model: Node3D = $Model
@onready var _sound: AudioStreamPlayer = $Sound


func _process(delta: float) -> void:
	_model.rotate_y(TAU * turns_per_second * delta)


func _on_body_entered(body: Node3D) -> void:
	if body is Player and not _is_collected:
		_is_collected = true
		collected.emit(value)
		_sound.play()
		turns_per_second *= 8.0
		var tween := create_tween().set_trans(Tween.TRANS_QUAD).set_ease(Tween.EASE_OUT)
		tween.tween_property(_model, "position:y", 1.4, 0.25)
		tween.tween_property(_model, "scale", Vector3.ONE * 0.1, 0.15)
		tween.tween_callback(queue_free)
