extends RefCounted
## Wavefront OBJ meshes.

const ObjMaterials := preload("obj_materials.gd")
const Source := preload("../source.gd")

const FLAT := 0xFFFFFFFF

var _source: Source
var _placement: Transform3D
var _positions := PackedVector3Array()
var _colours := PackedColorArray()
var _normals := PackedVector3Array()
var _uvs := PackedVector2Array()
var _materials := {}
var _material_name := ""
var _smooth_group := 0
var _surface: SurfaceTool
var _has_normals := false
var _has_uvs := false
var _meshes: Array[ArrayMesh] = [ArrayMesh.new()]


static func read_mesh(source: Source) -> Resource:
	var meshes := new(source)._parse(false)
	return meshes[0] if meshes else null


## One mesh node for each object in the file.
static func read_nodes(source: Source) -> Node3D:
	var meshes := new(source)._parse(true)
	if not meshes:
		return null
	var root := Node3D.new()
	for mesh in meshes:
		var node := MeshInstance3D.new()
		node.name = mesh.resource_name if mesh.resource_name else "Mesh"
		node.mesh = mesh
		root.add_child(node, true)
	return root


func _init(source: Source) -> void:
	_source = source
	var scale := Basis.from_scale(source.option("scale_mesh", Vector3.ONE))
	_placement = Transform3D(scale, source.option("offset_mesh", Vector3.ZERO))


func _parse(split_objects: bool) -> Array[ArrayMesh]:
	for line in ObjMaterials.lines_of(_source.path):
		var keyword := line.get_slice(" ", 0)
		var rest := line.substr(keyword.length()).strip_edges()
		match keyword:
			"v", "vn", "vt":
				_add_point(keyword, rest.split_floats(" ", false))
			"f":
				if not _add_face(rest.split(" ", false)):
					return []
			"s":
				_smooth_group = FLAT if rest in ["off", "0"] else int(rest)
			"mtllib":
				_materials.merge(ObjMaterials.read(_source, rest))
			"usemtl", "g", "o":
				_end_surface()
				if keyword == "usemtl":
					_material_name = rest
				elif keyword == "o" and split_objects:
					_meshes.append(ArrayMesh.new())
					_meshes[-1].resource_name = rest
	_end_surface()
	return _meshes.filter(func(mesh: ArrayMesh) -> bool: return mesh.get_surface_count() > 0)


func _add_point(keyword: String, numbers: PackedFloat64Array) -> void:
	if numbers.size() >= 6 and keyword == "v":
		_colours.append(Color(numbers[3], numbers[4], numbers[5]))
	numbers.resize(3)
	if keyword == "v":
		_positions.append(_placement * Vector3(numbers[0], numbers[1], numbers[2]))
	elif keyword == "vn":
		_normals.append(Vector3(numbers[0], numbers[1], numbers[2]))
	else:
		_uvs.append(Vector2(numbers[0], 1.0 - numbers[1]))


func _add_face(corners: PackedStringArray) -> bool:
	if not _surface:
		_surface = SurfaceTool.new()
		_surface.begin(Mesh.PRIMITIVE_TRIANGLES)
		_has_uvs = corners and corners[0].contains("/") and corners[0].get_slice("/", 1)
		_has_normals = corners and corners[0].count("/") == 2
	_surface.set_smooth_group(_smooth_group)
	for at in range(2, corners.size()):
		# Godot winds its faces the other way round.
		if not (_add_corner(corners[at - 1]) and _add_corner(corners[0]) and _add_corner(corners[at])):
			return false
	return true


## A corner is `position/uv/normal`, each counted from 1, or from the end where negative.
func _add_corner(corner: String) -> bool:
	var position := _index(corner, 0, _positions.size())
	var uv := _index(corner, 1, _uvs.size()) if _has_uvs else -1
	var normal := _index(corner, 2, _normals.size()) if _has_normals else -1
	if position < 0:
		return false
	if uv >= 0:
		_surface.set_uv(_uvs[uv])
	if normal >= 0:
		_surface.set_normal(_normals[normal])
	if _colours.size() == _positions.size():
		_surface.set_color(_colours[position])
	_surface.add_vertex(_positions[position])
	return true


static func _index(corner: String, field: int, count: int) -> int:
	var number := int(corner.get_slice("/", field))
	var index := count + number if number < 0 else number - 1
	return index if index < count else -1


func _end_surface() -> void:
	if not _surface:
		return
	if not _has_normals:
		_surface.generate_normals()
	if _has_uvs and _source.option("generate_tangents", true):
		_surface.generate_tangents()
	var material: StandardMaterial3D = _materials.get(_material_name)
	if material and _colours:
		material.vertex_color_is_srgb = true
	_surface.set_material(material)
	_surface.index()
	var mesh := _meshes[-1]
	var at := mesh.get_surface_count()
	_surface.commit(mesh)
	if at < mesh.get_surface_count():
		mesh.surface_set_name(at, _material_name.get_basename())
	_surface = null
