extends Object
## Texture arrays, cubemaps and volumes, each cut from one image.

const Source := preload("source.gd")
const TextureCache := preload("texture_cache.gd")
const Textures := preload("textures.gd")

const CUBE_GRIDS: Array[Vector2i] = [Vector2i(1, 6), Vector2i(2, 3), Vector2i(3, 2), Vector2i(6, 1)]


static func read_array(source: Source) -> Resource:
	return _read(source, CompressedTexture2DArray.new(), _plain_grid(source))


static func read_volume(source: Source) -> Resource:
	return _read(source, CompressedTexture3D.new(), _plain_grid(source))


static func read_cubemap(source: Source) -> Resource:
	return _read(source, CompressedCubemap.new(), _cube_grid(source))


static func read_cubemaps(source: Source) -> Resource:
	var grid := _cube_grid(source)
	grid[clampi(source.option("slices/layout", 1), 0, 1)] *= source.option("slices/amount", 1)
	return _read(source, CompressedCubemapArray.new(), grid)


static func _plain_grid(source: Source) -> Vector2i:
	return Vector2i(source.option("slices/horizontal", 8), source.option("slices/vertical", 8))


static func _cube_grid(source: Source) -> Vector2i:
	return CUBE_GRIDS[clampi(source.option("slices/arrangement", 1), 0, CUBE_GRIDS.size() - 1)]


static func _read(source: Source, texture: Texture, grid: Vector2i) -> Resource:
	var bytes := Source.read(source.path)
	var file := TextureCache.file_for(source.path + texture.get_class())
	var stamp := TextureCache.stamp_of(bytes, source.params)
	if not TextureCache.is_fresh(file, stamp):
		var image := Textures.decode(source, bytes)
		if not image:
			return null
		var layered := texture as TextureLayered
		var slices := _slice(image, grid.clamp(Vector2i.ONE, image.get_size()))
		if layered and source.option("mipmaps/generate", false):
			for slice in slices:
				slice.generate_mipmaps()
		var fields := [slices.size(), layered.get_layered_type() if layered else 0, 0, 0, 0]
		if not TextureCache.store(file, "GSTL", fields, stamp, slices):
			return source.fail(Textures.NO_ROOM)
	return texture if texture.call("load", file) == OK else null


static func _slice(image: Image, grid: Vector2i) -> Array[Image]:
	var size := image.get_size() / grid
	var slices: Array[Image] = []
	for row in grid.y:
		for column in grid.x:
			slices.append(image.get_region(Rect2i(Vector2i(column, row) * size, size)))
	return slices
