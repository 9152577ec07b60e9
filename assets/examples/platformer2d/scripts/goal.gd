extends Area2D

signal reached

var _is_reached: bool = false

@onready var _confetti: CPUParticles2D = $Confetti
@onready var _sound: AudioStreamPlayer = $Sound


func _on_body_entered(body: Node2D) -> void:
	if body is Player and not _is_reached:
		_is_reached = true
		_confetti.emitting = true
		_sound.play()
		reached.emit()
