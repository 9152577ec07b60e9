extends SceneTree
## Calls run() of the script named by the first argument, and writes its result and every error
## that Godot logged to the file named by the second.


class ErrorList:
	extends Logger

	var errors: Array[String] = []

	func _log_error(
		_function: String,
		file: String,
		line: int,
		code: String,
		rationale: String,
		_editor_notify: bool,
		error_type: int,
		_backtraces: Array[ScriptBacktrace]
	) -> void:
		if error_type != ERROR_TYPE_WARNING:
			errors.append("%s (%s:%d)" % [rationale if rationale else code, file, line])


var _log := ErrorList.new()
var _result: Variant = null


func _initialize() -> void:
	OS.add_logger(_log)
	await process_frame
	await _ask(OS.get_cmdline_user_args()[0])
	OS.remove_logger(_log)
	var answer := FileAccess.open(OS.get_cmdline_user_args()[1], FileAccess.WRITE)
	answer.store_string(JSON.stringify({"result": _result, "errors": _log.errors}, "", false, true))
	answer.close()
	quit()


func _ask(path: String) -> void:
	var script: GDScript = load(path)
	var question: Node = script.new()
	root.add_child(question)
	_result = await question.call("run")
