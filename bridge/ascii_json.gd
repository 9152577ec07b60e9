extends Object
## JSON in printable ASCII. The phone's engine cuts other strings short on their way to the app.

# Godot leaves control characters raw, and writes `\v`, `inf` and `nan`, which JSON lacks.
static var _unsafe := RegEx.create_from_string("\\\\[\\\\v]|[^ -~]+")
static var _not_finite := RegEx.create_from_string('"(?:[^"\\\\]++|\\\\.)*+"(*SKIP)(*F)|-?inf|-?nan')


static func stringify(value: Variant) -> String:
	var text := JSON.stringify(value, "", false, true)
	if text.contains("inf") or text.contains("nan"):
		text = _not_finite.sub(text, "null", true)
	var pieces := PackedStringArray()
	var done := 0
	for found in _unsafe.search_all(text):
		pieces.append(text.substr(done, found.get_start() - done))
		pieces.append(_escape(found.get_string()))
		done = found.get_end()
	pieces.append(text.substr(done))
	return "".join(pieces)


static func _escape(text: String) -> String:
	if text.begins_with("\\"):
		return "\\u000b" if text == "\\v" else text
	var units := text.to_utf16_buffer()
	var escaped := ""
	for at in range(0, units.size(), 2):
		escaped += "\\u%04x" % units.decode_u16(at)
	return escaped
