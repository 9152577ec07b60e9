extends Logger
## Collects prints and errors from any thread, merged and bounded, until the bridge takes them.

const AsciiJson := preload("ascii_json.gd")

const MAX_LINES := 200
const MAX_ERRORS := 100
const MAX_TEXT := 2000
const MAX_TRAIL := 200
const BRIDGE_ROOT := "res://.godot/"
# A project shared without its .import files gets this harmless warning for every image.
const FOUND_BY_PATH := " - using text path instead: "

var _lock := Mutex.new()
var _lines: Array[Dictionary] = []
var _skipped := 0
var _errors := {}
var _broken_scripts := {}
var _trail: FileAccess
var _trailed := {}
# The loader of text resources puts the place in its message, at the start or at the end.
var _place := RegEx.create_from_string("(?:^| \\[Resource file )(res://[^:]+):(\\d+)(?: - |\\])")
var _colour_codes := RegEx.create_from_string("\\x1b\\[[0-9;]*m")


func _init(trail_path: String) -> void:
	if trail_path:
		_trail = FileAccess.open(trail_path, FileAccess.WRITE)


func _log_message(message: String, error: bool) -> void:
	_lock.lock()
	_lines.append({"text": message.left(MAX_TEXT), "kind": "error" if error else "print"})
	if _lines.size() == 2 * MAX_LINES:
		_lines = _lines.slice(MAX_LINES)
		_skipped += MAX_LINES
	_lock.unlock()


func _log_error(
	_function: String,
	file: String,
	line: int,
	code: String,
	rationale: String,
	_editor_notify: bool,
	error_type: int,
	script_backtraces: Array[ScriptBacktrace]
) -> void:
	var message := rationale if rationale else code
	var severity := "warning" if error_type == ERROR_TYPE_WARNING else "error"
	if _repeats_parse_error(file, message, error_type) or message.contains(FOUND_BY_PATH):
		return
	# The engine's note that it is going down is not the game's last error.
	if code.begins_with("FATAL:"):
		severity = "warning"
	var named := _place.search(message)
	if file.begins_with("res://"):
		add_error(file, line, message, severity)
	elif named:
		var rest := message.replace(named.get_string(), "")
		add_error(named.get_string(1), int(named.get_string(2)), rest, severity)
	else:
		var frame := _project_frame(script_backtraces)
		add_error(frame.file, frame.line, message, severity)


func add_error(file: String, line: int, message: String, severity: String) -> void:
	var error := {"file": file, "line": line, "message": message.left(MAX_TEXT), "severity": severity}
	var key := "%s:%d:%s" % [file, line, error.message]
	_lock.lock()
	_leave_trail(key, error)
	if _errors.has(key):
		_errors[key].count += 1
	elif _errors.size() < MAX_ERRORS:
		error.count = 1
		_errors[key] = error
	_lock.unlock()


## Runs `action` and returns the errors that it logged, which the Errors panel then never gets.
func capture(action: Callable) -> Array:
	_lock.lock()
	var earlier := _errors
	_errors = {}
	_lock.unlock()
	action.call()
	_lock.lock()
	var captured := _errors.values()
	_errors = earlier
	_lock.unlock()
	return captured


## Everything since the last call as `{ lines, errors, skipped }`, or nothing.
func take() -> Dictionary:
	var batch := {}
	_lock.lock()
	if _lines or _errors:
		batch = {"lines": _lines, "errors": _errors.values(), "skipped": _skipped}
		_lines = []
		_errors = {}
		_skipped = 0
	_lock.unlock()
	for line: Dictionary in batch.get("lines", []):
		line.text = _colour_codes.sub(line.text, "", true).trim_suffix("\n")
	return batch


func _repeats_parse_error(file: String, message: String, error_type: int) -> bool:
	_lock.lock()
	if error_type == ERROR_TYPE_SCRIPT:
		_broken_scripts[file] = true
	var repeats := (
		message.begins_with("Failed to load script")
		and _broken_scripts.has(message.get_slice('"', 1))
	)
	_lock.unlock()
	return repeats


func _project_frame(backtraces: Array[ScriptBacktrace]) -> Dictionary:
	for backtrace in backtraces:
		for index in backtrace.get_frame_count():
			var file := backtrace.get_frame_file(index)
			if file.begins_with("res://") and not file.begins_with(BRIDGE_ROOT):
				return {"file": file, "line": backtrace.get_frame_line(index)}
	return {"file": "", "line": 0}


## A crash sends no message, so each new error is on disk before the game goes on.
func _leave_trail(key: String, error: Dictionary) -> void:
	if not _trail or _trailed.has(key):
		return
	if _trailed.size() == MAX_TRAIL:
		_trailed.clear()
		_trail.resize(0)
		_trail.seek(0)
	_trailed[key] = true
	_trail.store_line(AsciiJson.stringify(error))
	_trail.flush()
