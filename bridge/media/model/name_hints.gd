extends Object
## The hints that artists put in names, such as `Wall-col` or `Run-loop`.

const Animations := preload("animations.gd")
const Nodes := preload("nodes.gd")
const Source := preload("../source.gd")

# Modelling tools number their copies after the hint.
const COPY_MARKS := "0123456789_ "
const NODE_HINTS := [
	"colonly", "convcolonly", "rigid", "col", "convcol", "navmesh", "occ", "occonly", "vehicle", "wheel"
]
const LOOP_HINTS := ["loop_mode", "loop", "cycle"]


static func apply(source: Source, root: Node) -> void:
	if not source.option("nodes/use_name_suffixes", true):
		return
	var nodes := Nodes.below(root, "Node3D")
	nodes.reverse()
	for node: Node3D in nodes:
		if _hint_in(node.name, ["noimp"]):
			node.free()
			continue
		_apply_to_materials(Nodes.mesh_of(node))
		if source.option("nodes/use_node_type_suffixes", true):
			_apply_to_node(node)
	var library := Animations.library_of(root)
	for name in library.get_animation_list():
		var hint := _hint_in(name, LOOP_HINTS)
		if hint:
			library.get_animation(name).loop_mode = Animation.LOOP_LINEAR
			library.rename_animation(name, _without(name, hint))


static func _hint_in(name: String, hints: Array) -> String:
	var stem := name.rstrip(COPY_MARKS).to_lower()
	for hint: String in hints:
		if stem.ends_with("-" + hint) or stem.ends_with("_" + hint) or stem.contains("$" + hint):
			return hint
	return ""


static func _without(name: String, hint: String) -> String:
	if name.containsn("$" + hint):
		return name.replace("$" + hint, "")
	var stem := name.rstrip(COPY_MARKS)
	var plain := stem.left(-hint.length() - 1) + name.substr(stem.length())
	return plain if plain else name


static func _apply_to_materials(mesh: Mesh) -> void:
	for surface in mesh.get_surface_count() if mesh else 0:
		var material := mesh.surface_get_material(surface) as BaseMaterial3D
		if material and _hint_in(material.resource_name, ["alpha"]):
			material.transparency = BaseMaterial3D.TRANSPARENCY_ALPHA
			material.resource_name = _without(material.resource_name, "alpha")
		if material and _hint_in(material.resource_name, ["vcol"]):
			material.vertex_color_use_as_albedo = true
			material.vertex_color_is_srgb = true
			material.resource_name = _without(material.resource_name, "vcol")


static func _apply_to_node(node: Node3D) -> void:
	var hint := _hint_in(node.name, NODE_HINTS)
	var mesh := Nodes.mesh_of(node)
	if hint in ["vehicle", "wheel"]:
		var name := _without(node.name, hint)
		var type := "VehicleBody3D" if hint == "vehicle" else "VehicleWheel3D"
		Nodes.wrap_in(node, ClassDB.instantiate(type), name)
		node.name = name
	elif mesh and hint:
		_apply_to_mesh(node, mesh, hint)
	elif mesh and _hint_in(mesh.resource_name, ["col", "convcol"]):
		var shape := _shape_for(mesh, _hint_in(mesh.resource_name, ["col", "convcol"]))
		Nodes.add_shape(Nodes.add(node, StaticBody3D.new()), shape)


static func _apply_to_mesh(node: Node3D, mesh: Mesh, hint: String) -> void:
	var name := _without(node.name, hint)
	if hint in ["col", "convcol", "occ"] and not node.get_parent().has_node(name):
		node.name = name
	match hint:
		"col", "convcol":
			Nodes.add_shape(Nodes.add(node, StaticBody3D.new()), _shape_for(mesh, hint))
		"colonly", "convcolonly":
			Nodes.add_shape(Nodes.replace(node, StaticBody3D.new(), name), _shape_for(mesh, hint))
		"rigid":
			# Godot leaves this one hint in the name.
			Nodes.add_shape(Nodes.wrap_in(node, RigidBody3D.new(), node.name), _shape_for(mesh, hint))
		"navmesh":
			Nodes.replace(node, Nodes.navigation_region(mesh), name)
		"occonly":
			node.free()


static func _shape_for(mesh: Mesh, hint: String) -> Shape3D:
	if hint in ["col", "colonly"]:
		return mesh.create_trimesh_shape()
	return mesh.create_convex_shape()
