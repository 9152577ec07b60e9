extends Object
## Turns images, sound, fonts and models into the resources that Godot's importer would make,
## straight from the project folder.

const Source := preload("source.gd")

const IMPORTER_EXTENSIONS := {
	"texture": ["png", "jpg", "jpeg", "webp", "svg", "bmp", "tga", "hdr", "exr"],
	"wav": ["wav"],
	"oggvorbisstr": ["ogg"],
	"mp3": ["mp3"],
	"video": ["ogv"],
	"font_data_dynamic": ["ttf", "ttc", "otf", "otc", "woff", "woff2", "pfb", "pfm"],
	"font_data_bmfont": ["fnt", "font"],
	"scene": ["gltf", "glb", "fbx", "blend", "dae"],
	"wavefront_obj": ["obj"],
}

## By importer: the script that reads it, its function, and the class of the result. Scripts are
## compiled on first use, so a 2D game never pays for the model code.
const READERS := {
	"texture": ["textures.gd", "read_texture", "CompressedTexture2D"],
	"texture_atlas": ["textures.gd", "read_texture", "CompressedTexture2D"],
	"image": ["textures.gd", "read_image", "Image"],
	"bitmap": ["textures.gd", "read_bitmap", "BitMap"],
	"svg": ["textures.gd", "read_scalable", "DPITexture"],
	"2d_array_texture": ["layered_textures.gd", "read_array", "CompressedTexture2DArray"],
	"cubemap_texture": ["layered_textures.gd", "read_cubemap", "CompressedCubemap"],
	"cubemap_array_texture": ["layered_textures.gd", "read_cubemaps", "CompressedCubemapArray"],
	"3d_texture": ["layered_textures.gd", "read_volume", "CompressedTexture3D"],
	"wav": ["streams.gd", "read_wav", "AudioStreamWAV"],
	"oggvorbisstr": ["streams.gd", "read_ogg", "AudioStreamOggVorbis"],
	"mp3": ["streams.gd", "read_mp3", "AudioStreamMP3"],
	"video": ["streams.gd", "read_video", "VideoStreamTheora"],
	"font_data_dynamic": ["fonts.gd", "read_outlines", "FontFile"],
	"font_data_bmfont": ["fonts.gd", "read_bmfont", "FontFile"],
	"font_data_image": ["image_font.gd", "read", "FontFile"],
	"scene": ["model/model.gd", "read_scene", "PackedScene"],
	"animation_library": ["model/model.gd", "read_library", "AnimationLibrary"],
	"wavefront_obj": ["model/obj.gd", "read_mesh", "ArrayMesh"],
}

const MODELS := ["scene", "animation_library", "wavefront_obj"]

static var _compiled := {}
static var _lock := Mutex.new()


## The importer that Godot gives a file with no .import file; "" where it is not media.
static func default_importer(path: String) -> String:
	var extension := path.get_extension().to_lower()
	for importer: String in IMPORTER_EXTENSIONS:
		if extension in IMPORTER_EXTENSIONS[importer]:
			return importer
	return ""


static func type_of(importer: String) -> String:
	return READERS[importer][2] if READERS.has(importer) else "Resource"


## `options` is `{ importer, params }`, or empty to go by the extension. `load_linked(path)` gives
## the other resources that the file names; without it, only images are read. A failure is
## reported, and gives null.
static func load_source(path: String, options: Dictionary, load_linked := Callable()) -> Resource:
	var importer: String = options.get("importer", default_importer(path))
	var linker := load_linked if load_linked.is_valid() else _load_plain_image
	var source := Source.new(path, options.get("params", {}), linker)
	source.importer = importer
	if not Source.exists(path):
		return source.fail("This file is missing. Add it to the project again.")
	if not READERS.has(importer):
		return source.fail(_describe_unreadable(importer))
	# In Recovery the engine loads no file by its path, not even one of ours.
	var is_cached := importer in MODELS and GameEditorRuntime.project_mounted
	var resource: Resource = _script("model_cache.gd").call("find", source) if is_cached else null
	if resource:
		return resource
	resource = _script(READERS[importer][0]).call(READERS[importer][1], source)
	if resource and is_cached:
		_script("model_cache.gd").call("keep", source, resource)
	elif not resource and not source.failed:
		source.fail("This file is damaged, or is not what its name says. Add it again.")
	return resource


## The image that a model names, relative to itself. Whatever is not an image is left alone.
static func load_texture_of(model: Source, relative_path: String) -> Texture2D:
	var path := model.beside(relative_path)
	if default_importer(path) == "texture" and Source.exists(path):
		model.use_image(path)
		return model.linked(path) as Texture2D
	model.warn('This model needs the image "%s". Add it to the project.' % relative_path)
	return null


static func _script(name: String) -> GDScript:
	var script: GDScript = load("res://.godot/bridge/media".path_join(name))
	# The resource cache alone would let go of the script, and each file would compile it again.
	_lock.lock()
	_compiled[script] = true
	_lock.unlock()
	return script


static func _load_plain_image(path: String) -> Resource:
	return load_source(path, {}) if default_importer(path) == "texture" else null


static func _describe_unreadable(importer: String) -> String:
	if importer == "glsl":
		return "Compute shaders need the Forward+ or Mobile renderer, which the preview lacks."
	return (
		'This file needs the editor plugin "%s", which cannot run here. ' % importer
		+ "Save its result as a .tres or .tscn file on a desktop."
	)
