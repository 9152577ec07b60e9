extends Object
## The .mtl file of an OBJ mesh, read with the meanings that Godot gives its keywords.

const Media := preload("../media.gd")
const Source := preload("../source.gd")

const TEXTURES := {
	"map_Kd": "albedo_texture",
	"map_Ks": "metallic_texture",
	"map_Ns": "roughness_texture",
	"map_bump": "normal_texture",
	"map_Bump": "normal_texture",
}


static func lines_of(path: String) -> PackedStringArray:
	var text := Source.read(path).get_string_from_utf8().replace("\r", "")
	text = text.replace("\\\n", " ").replace("\t", " ")
	return RegEx.create_from_string("(?m)^ +").sub(text, "", true).split("\n", false)


## Materials by name. `relative_path` is as the mesh names the file.
static func read(source: Source, relative_path: String) -> Dictionary:
	var materials := {}
	var material := StandardMaterial3D.new()
	if not Source.exists(source.input(source.beside(relative_path))):
		source.warn('This model\'s materials are in "%s". Add it to the project.' % relative_path)
	for line in lines_of(source.beside(relative_path)):
		var keyword := line.get_slice(" ", 0)
		var rest := line.substr(keyword.length()).strip_edges()
		if keyword == "newmtl":
			material = StandardMaterial3D.new()
			material.resource_name = rest
			materials[rest] = material
		elif keyword in TEXTURES:
			var name := rest.split(" ", false, 2)[-1] if rest.begins_with("-bm ") else rest
			var image := relative_path.get_base_dir().path_join(name)
			material.set(TEXTURES[keyword], Media.load_texture_of(source, image))
			material.normal_enabled = material.normal_texture != null
		else:
			_set_numbers(material, keyword, rest.split_floats(" ", false))
	return materials


static func _set_numbers(material: BaseMaterial3D, keyword: String, numbers: PackedFloat64Array) -> void:
	numbers.resize(3)
	match keyword:
		"Kd":
			material.albedo_color = Color(numbers[0], numbers[1], numbers[2], material.albedo_color.a)
		"Ks":
			material.metallic = Array(numbers).max()
		"Ns":
			material.metallic = (1000.0 - numbers[0]) / 1000.0
		"d", "Tr":
			material.albedo_color.a = numbers[0] if keyword == "d" else 1.0 - numbers[0]
			if material.albedo_color.a < 0.99:
				material.transparency = BaseMaterial3D.TRANSPARENCY_ALPHA
