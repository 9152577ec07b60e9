extends RefCounted
## Ends endless loops. A stuck engine reads no message, so a thread looks for the app's stop file.

const LOOK_EVERY_NAPS := 10
const NAP_MSEC := 20

var _thread := Thread.new()
var _watching := true


func start(stop_file: String) -> void:
	_thread.start(_watch.bind(stop_file))


func finish() -> void:
	_watching = false
	if _thread.is_started():
		_thread.wait_to_finish()


func _watch(stop_file: String) -> void:
	var naps := 0
	while _watching:
		OS.delay_msec(NAP_MSEC)
		naps += 1
		if naps % LOOK_EVERY_NAPS == 0 and FileAccess.file_exists(stop_file):
			GameEditorRuntime.running = false
			return
