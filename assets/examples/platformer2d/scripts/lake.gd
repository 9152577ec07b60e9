extends Area2D

## How fast the waves drift, in pixels a second.
@export var wave_speed: float = 24.0

@onready var _waves: Sprite2D = $Waves


func _process(delta: float) -> void:
	_waves.region_rect.position.x += wave_speed * delta


func _on_body_entered(body: Node2D) -> void:
	var player := body as Player
	if player:
		player.hurt()
