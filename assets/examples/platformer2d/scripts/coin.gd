class_name Coin
extends Area2D

signal collected(value: int)

@export_range(1, 10) var value: int = 1

@onready var _sprite: AnimatedSprite2D = $Sprite
@onready var _sparks: CPUParticles2D = $Sparks
@onready var _sound: AudioStreamPlayer = $Sound


func _on_body_entered(body: Node2D) -> void:
	if body is Player and _sprite.visible:
		collected.emit(value)
		_sprite.hide()
		_sound.play()
		_sparks.emitting = true
		_sparks.finished.connect(queue_free)
