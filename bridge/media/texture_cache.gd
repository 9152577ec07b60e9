extends Object
## Decoded images in the engine's own texture files. Scripts type textures as CompressedTexture2D,
## which only loads from such a file; keeping it also spares the next run the decoding.

const VERSION := 1
const RAW_PIXELS := 0
# The last two words of the header are unused, and hold what the file was made from.
const STAMP_AT := 28


## The one cache file of a source, so that a changed image replaces its old copy.
static func file_for(key: String) -> String:
	return GameEditorRuntime.config.cacheFolder.path_join(key.md5_text() + ".ctex")


static func stamp_of(bytes: PackedByteArray, params: Dictionary) -> int:
	# Through JSON, so that options read by the engine and options sent by the app agree.
	return (hash(bytes) << 31) ^ hash(JSON.parse_string(JSON.stringify(params)))


static func is_fresh(file: String, stamp: int) -> bool:
	var stored := FileAccess.open(file, FileAccess.READ)
	if not stored:
		return false
	stored.seek(STAMP_AT)
	return stored.get_64() == stamp


## `fields` are the five header words that follow the version.
static func store(file: String, magic: String, fields: Array, stamp: int, images: Array) -> bool:
	var draft := "%s.%d.tmp" % [file, OS.get_thread_caller_id()]
	var out := FileAccess.open(draft, FileAccess.WRITE)
	if not out:
		return false
	out.store_string(magic)
	out.store_buffer(PackedInt32Array([VERSION] + fields).to_byte_array())
	var whole := out.store_64(stamp)
	for image: Image in images:
		out.store_32(RAW_PIXELS)
		out.store_16(image.get_width())
		out.store_16(image.get_height())
		out.store_32(image.get_mipmap_count())
		out.store_32(image.get_format())
		whole = out.store_buffer(image.get_data()) and whole
	out.close()
	if not whole:
		DirAccess.remove_absolute(draft)
	return whole and DirAccess.rename_absolute(draft, file) == OK
