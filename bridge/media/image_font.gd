extends Object
## A font drawn as a grid of letters in one image.

const Fonts := preload("fonts.gd")
const Source := preload("source.gd")
const Textures := preload("textures.gd")

const CHARACTER := "(?:[Uu]\\+|0[xX])([0-9a-fA-F]+)|['\"](.)['\"]|(\\d+)"


static func read(source: Source) -> Resource:
	var image := Textures.read_image(source)
	if not image:
		return null
	var grid := Vector2i(source.option("columns", 1), source.option("rows", 1)).maxi(1)
	var outer: Rect2i = source.option("image_margin", Rect2i())
	var inner: Rect2i = source.option("character_margin", Rect2i())
	var cell := (image.get_size() - outer.end) / grid
	var glyph := cell - inner.end
	if glyph.x <= 0 or glyph.y <= 0:
		return source.fail("The margins of this font leave no room for its letters.")

	var font := _blank_font(source, image, glyph.y)
	var size := Vector2i(glyph.y, 0)
	var at := 0
	for text: String in source.option("character_ranges", []):
		var run := _parse_range(text, grid.x * grid.y - at)
		for code: int in run.codes:
			@warning_ignore("integer_division")
			var corner := outer.position + cell * Vector2i(at % grid.x, at / grid.x) + inner.position
			font.set_glyph_advance(0, glyph.y, code, Vector2(glyph.x + run.advance, 0))
			font.set_glyph_offset(0, size, code, Vector2i(0, int(-0.5 * glyph.y)) + run.offset)
			font.set_glyph_size(0, size, code, glyph)
			font.set_glyph_uv_rect(0, size, code, Rect2(corner, glyph))
			font.set_glyph_texture_idx(0, size, code, 0)
			at += 1
	_add_kerning(source, font)
	return Fonts.as_fixed_size(source, font)


static func _blank_font(source: Source, image: Image, height: int) -> FontFile:
	var font := FontFile.new()
	font.antialiasing = TextServer.FONT_ANTIALIASING_NONE
	font.subpixel_positioning = TextServer.SUBPIXEL_POSITIONING_DISABLED
	font.hinting = TextServer.HINTING_NONE
	font.fixed_size = height
	font.set_texture_image(0, Vector2i(height, 0), 0, image)
	for side: String in ["ascent", "descent"]:
		var reach: float = source.option(side, 0.0)
		font.call("set_cache_" + side, 0, height, reach if reach > 0 else 0.5 * height)
	return font


## A range is `first-last` or `one,another,…`, then an optional advance and offset: `'a'-'z' -1 0 2`.
static func _parse_range(text: String, room: int) -> Dictionary:
	var codes := []
	var end := 0
	var is_span := false
	for found in RegEx.create_from_string("\\G[-,]?(?:%s)" % CHARACTER).search_all(text):
		is_span = found.get_string().begins_with("-")
		end = found.get_end()
		if found.get_string(1):
			codes.append(found.get_string(1).hex_to_int())
		elif found.get_string(2):
			codes.append(found.get_string(2).unicode_at(0))
		else:
			codes.append(int(found.get_string(3)))
	if is_span:
		codes = range(codes.min(), mini(codes.max() + 1, codes.min() + room))
	var extras := text.substr(end).split_floats(" ", false) + PackedFloat64Array([0, 0, 0])
	return {"codes": codes, "advance": extras[0], "offset": Vector2i(Vector2(extras[1], extras[2]))}


static func _add_kerning(source: Source, font: FontFile) -> void:
	for pair: String in source.option("kerning_pairs", []):
		var words := pair.split(" ")
		if words.size() != 3:
			continue
		for left in _codes_in(words[0]):
			for right in _codes_in(words[1]):
				font.set_kerning(0, font.fixed_size, Vector2i(left, right), Vector2(int(words[2]), 0))


static func _codes_in(letters: String) -> PackedInt32Array:
	var codes := PackedInt32Array()
	for found in RegEx.create_from_string("\\\\u([0-9a-fA-F]{4})|.").search_all(letters):
		var digits := found.get_string(1)
		codes.append(digits.hex_to_int() if digits else found.get_string().unicode_at(0))
	return codes
