extends Object
## Outline fonts and BMFont files.

const Source := preload("source.gd")

const SHARED_OPTIONS := [
	"antialiasing",
	"generate_mipmaps",
	"disable_embedded_bitmaps",
	"multichannel_signed_distance_field",
	"allow_system_fallback",
	"force_autohinter",
	"modulate_color_glyphs",
	"keep_rounding_remainders",
	"oversampling",
]
# The importer's choices past the engine's own, which all mean "except for pixel fonts".
const SUBPIXEL_UNLESS_PIXEL := 4
const HINTING_UNLESS_PIXEL := {3: TextServer.HINTING_LIGHT, 4: TextServer.HINTING_NORMAL}
const SAMPLE_SIZE := 16


static func read_outlines(source: Source) -> Resource:
	var font := FontFile.new()
	font.data = Source.read(source.path)
	if font.get_face_count() == 0:
		return null
	for key: String in SHARED_OPTIONS:
		font.set(key, source.option(key, font.get(key)))
	font.msdf_pixel_range = source.option("msdf_pixel_range", 8)
	font.msdf_size = source.option("msdf_size", 48)
	font.opentype_feature_overrides = source.option("opentype_features", {})
	_set_sharpness(source, font)
	for kind: String in ["language", "script"]:
		var support: Dictionary = source.option(kind + "_support", {})
		for code: String in support:
			font.call("set_%s_support_override" % kind, code, support[code])
	return _with_fallbacks(source, font)


static func read_bmfont(source: Source) -> Resource:
	var font := FontFile.new()
	if font.load_bitmap_font(Source.file_of(source.path)) != OK:
		return null
	return as_fixed_size(source, font)


static func as_fixed_size(source: Source, font: FontFile) -> FontFile:
	font.allow_system_fallback = false
	font.fixed_size_scale_mode = source.option("scaling_mode", TextServer.FIXED_SIZE_SCALE_ENABLED)
	return _with_fallbacks(source, font)


static func _with_fallbacks(source: Source, font: FontFile) -> FontFile:
	var fallbacks: Array[Font] = []
	for reference: Variant in source.option("fallbacks", []):
		var fallback := source.linked(reference) as Font
		if fallback:
			fallbacks.append(fallback)
	font.fallbacks = fallbacks
	return font


static func _set_sharpness(source: Source, font: FontFile) -> void:
	var subpixel: int = source.option("subpixel_positioning", SUBPIXEL_UNLESS_PIXEL)
	var hinting: int = source.option("hinting", TextServer.HINTING_LIGHT)
	var is_pixel := _is_pixel_font(font)
	if subpixel == SUBPIXEL_UNLESS_PIXEL:
		subpixel = TextServer.SUBPIXEL_POSITIONING_AUTO
		if is_pixel:
			subpixel = TextServer.SUBPIXEL_POSITIONING_DISABLED
	if hinting in HINTING_UNLESS_PIXEL:
		hinting = TextServer.HINTING_NONE if is_pixel else HINTING_UNLESS_PIXEL[hinting]
	font.subpixel_positioning = subpixel as TextServer.SubpixelPositioning
	font.hinting = hinting as TextServer.Hinting


## A pixel font draws even its round and slanted letters with level and upright lines alone.
static func _is_pixel_font(font: FontFile) -> bool:
	var server := TextServerManager.get_primary_interface()
	var face := font.get_rids()[0]
	for letter in "OSAgx08".to_ascii_buffer():
		var glyph := server.font_get_glyph_index(face, SAMPLE_SIZE, letter, 0)
		var outline := server.font_get_glyph_contours(face, SAMPLE_SIZE, glyph)
		if glyph == 0 or outline.is_empty():
			return false
		var first := 0
		for last: int in outline.contours:
			for at in range(first, last + 1):
				var from: Vector3 = outline.points[at]
				var to: Vector3 = outline.points[first if at == last else at + 1]
				var is_straight := is_equal_approx(from.x, to.x) or is_equal_approx(from.y, to.y)
				if int(from.z) != TextServer.CONTOUR_CURVE_TAG_ON or not is_straight:
					return false
			first = last + 1
	return true
