extends Area2D
## A checkpoint: once it is lit, the fox comes back here.

const LIT_FRAME: int = 1

@onready var _sprite: Sprite2D = $Sprite
@onready var _sound: AudioStreamPlayer = $Sound


func _on_body_entered(body: Node2D) -> void:
	var player := body as Player
	if player and _sprite.frame != LIT_FRAME:
		player.respawn_point = global_position
		_sprite.frame = LIT_FRAME
		_sound.play()
