extends Object
## Flat images.

const Source := preload("source.gd")
const TextureCache := preload("texture_cache.gd")

const NO_ROOM := "There is no room to prepare this image. Free some storage."
const CHANNELS := ["red", "green", "blue", "alpha"]
const SAME_CHANNELS := [0, 1, 2, 3]
const INVERTED := 4
const ALWAYS_ONE := 10


static func read_texture(source: Source) -> Resource:
	return from_bytes(source, source.path, Source.read(source.path))


## `key` names the image in the cache, since one inside a model has no path of its own.
static func from_bytes(source: Source, key: String, bytes: PackedByteArray) -> Texture2D:
	var file := TextureCache.file_for(key)
	var stamp := TextureCache.stamp_of(bytes, source.params)
	if not TextureCache.is_fresh(file, stamp):
		var image := decode(source, bytes)
		if not image:
			return null
		_apply_options(source, image)
		var fields := [image.get_width(), image.get_height(), 0, 0, 0]
		if not TextureCache.store(file, "GST2", fields, stamp, [image]):
			return source.fail(NO_ROOM)
	var texture := CompressedTexture2D.new()
	return texture if texture.load(file) == OK else null


static func read_image(source: Source) -> Image:
	return decode(source, Source.read(source.path))


static func read_bitmap(source: Source) -> Resource:
	var image := read_image(source)
	if not image:
		return null
	var threshold: float = source.option("threshold", 0.5)
	var bitmap := BitMap.new()
	if source.option("create_from", 0) == 1:
		bitmap.create_from_image_alpha(image, threshold)
		return bitmap
	bitmap.create(image.get_size())
	for y in image.get_height():
		for x in image.get_width():
			bitmap.set_bit(x, y, image.get_pixel(x, y).v > threshold)
	return bitmap


static func read_scalable(source: Source) -> Resource:
	return DPITexture.create_from_string(
		Source.read(source.path).get_string_from_utf8(),
		source.option("base_scale", 1.0),
		source.option("saturation", 1.0),
		source.option("color_map", {})
	)


## Goes by the first bytes where a format has any, since pictures are often misnamed.
static func decode(source: Source, bytes: PackedByteArray) -> Image:
	var image := Image.new()
	var start := bytes.slice(0, 4).hex_encode()
	var extension := source.path.get_extension().to_lower()
	if bytes.is_empty():
		return null
	if start == "89504e47":
		image.load_png_from_buffer(bytes)
	elif start.begins_with("ffd8"):
		image.load_jpg_from_buffer(bytes)
	elif start == "52494646":
		image.load_webp_from_buffer(bytes)
	elif start == "ab4b5458":
		image.load_ktx_from_buffer(bytes)
	elif extension == "svg":
		image.load_svg_from_buffer(bytes, source.option("svg/scale", 1.0))
	elif extension == "exr" and not image.has_method("load_exr_from_buffer"):
		source.fail("The preview cannot read EXR images. Save this one as .hdr or .png.")
	elif extension in ["bmp", "tga", "hdr", "exr"]:
		image.load(Source.file_of(source.path))
	return null if image.is_empty() else image


static func _apply_options(source: Source, image: Image) -> void:
	if image.is_compressed():
		return
	var limit: int = source.option("process/size_limit", 0)
	var longest := maxi(image.get_width(), image.get_height())
	if limit > 0 and longest > limit:
		var size := (image.get_size() * limit / longest).maxi(1)
		image.resize(size.x, size.y, Image.INTERPOLATE_CUBIC)
	_remap_channels(source, image)
	if source.option("process/fix_alpha_border", true):
		image.fix_alpha_edges()
	if source.option("process/premult_alpha", false):
		image.premultiply_alpha()
	if source.option("mipmaps/generate", false):
		image.generate_mipmaps(source.option("compress/normal_map", 0) == 1)


## A channel's origin is 0 to 3 for a channel, 4 to 7 for its inverse, and above that a constant.
static func _remap_channels(source: Source, image: Image) -> void:
	var origins := SAME_CHANNELS.map(
		func(at: int) -> int: return source.option("process/channel_remap/" + CHANNELS[at], at)
	)
	if source.option("process/normal_map_invert_y", false) and origins[1] < 2 * INVERTED:
		origins[1] ^= INVERTED
	if origins == SAME_CHANNELS:
		return
	image.convert(Image.FORMAT_RGBA8)
	var before := image.get_data()
	var after := before.duplicate()
	for channel: int in SAME_CHANNELS:
		var origin: int = origins[channel]
		if origin >= 2 * INVERTED:
			var is_unused_alpha := channel == 3 and origin == 2 * INVERTED
			var constant := 255 if origin == ALWAYS_ONE or is_unused_alpha else 0
			for at in range(channel, after.size(), 4):
				after[at] = constant
		elif origin != channel:
			var shift := origin % INVERTED - channel
			var flip := 255 if origin >= INVERTED else 0
			for at in range(channel, after.size(), 4):
				after[at] = before[at + shift] ^ flip
	image.set_data(image.get_width(), image.get_height(), false, Image.FORMAT_RGBA8, after)
