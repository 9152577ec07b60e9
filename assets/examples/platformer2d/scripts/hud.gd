class_name Hud
extends CanvasLayer

## Replaces the message when the fox reaches the flag.
@export var win_message: String = "You made it!"

@onready var _score: Label = $Score
@onready var _message: Label = $Message
@onready var _play_again: Button = $PlayAgain


func show_coins(collected: int, total: int) -> void:
	_score.text = "%d / %d" % [collected, total]


func show_win() -> void:
	_message.text = win_message
	_play_again.show()


func _on_play_again_pressed() -> void:
	get_tree().reload_current_scene.call_deferred()
