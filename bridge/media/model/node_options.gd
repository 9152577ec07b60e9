extends Object
## What "Advanced Import Settings" says about a model's nodes, meshes and materials.

const Nodes := preload("nodes.gd")
const Source := preload("../source.gd")

enum Body { STATIC, DYNAMIC, AREA }
enum Shape { DECOMPOSED, CONVEX, TRIMESH, BOX, SPHERE, CYLINDER, CAPSULE, AUTOMATIC }
enum Extra { NONE, BESIDE_MESH, INSTEAD_OF_MESH }

const PRIMITIVES := {
	Shape.BOX: "BoxShape3D",
	Shape.SPHERE: "SphereShape3D",
	Shape.CYLINDER: "CylinderShape3D",
	Shape.CAPSULE: "CapsuleShape3D",
}
const MESH_PROPERTIES := [
	"layers",
	"cast_shadow",
	"visibility_range_begin",
	"visibility_range_begin_margin",
	"visibility_range_end",
	"visibility_range_end_margin",
	"visibility_range_fade_mode",
]
const EXTRACT_FORMATS := {0: ".tres", 1: ".res", 2: ".material"}
const GI_MODES := {0: GeometryInstance3D.GI_MODE_DISABLED, 3: GeometryInstance3D.GI_MODE_DYNAMIC}


static func apply(source: Source, root: Node) -> void:
	var nodes := Nodes.all(root, "Node")
	nodes.reverse()
	for node in nodes:
		var options := source.part("nodes", "PATH:%s" % root.get_path_to(node))
		if options.get("import/skip_import") and node != root:
			node.free()
		elif Nodes.mesh_of(node):
			_use_saved_files(source, node)
			_apply_to_mesh(source, node, options)


static func _use_saved_files(source: Source, node: MeshInstance3D) -> void:
	var saved := source.saved_as(source.part("meshes", node.mesh.resource_name), "save_to_file")
	if saved is Mesh:
		node.mesh = saved
		return
	for surface in node.mesh.get_surface_count():
		var material := node.mesh.surface_get_material(surface)
		if material and not material.resource_path:
			var options := source.part("materials", material.resource_name)
			var external := source.saved_as(options, "use_external") as Material
			if not external:
				external = _extracted_material(source, material.resource_name)
			node.mesh.surface_set_material(surface, external if external else material)


## The file that Godot's editor wrote for a material, where the model has all of them extracted.
static func _extracted_material(source: Source, name: String) -> Material:
	if not source.option("materials/extract", 0):
		return null
	var folder: String = source.option("materials/extract_path", "")
	var extension: String = EXTRACT_FORMATS.get(source.option("materials/extract_format", 0), "")
	var file_name := name.validate_filename() + extension
	return source.linked(folder.path_join(file_name) if folder else source.beside(file_name)) as Material


static func _apply_to_mesh(source: Source, node: MeshInstance3D, options: Dictionary) -> void:
	node.gi_mode = GI_MODES.get(source.option("meshes/light_baking", 1), node.gi_mode)
	for key: String in MESH_PROPERTIES:
		if options.has("mesh_instance/" + key):
			node.set(key, options["mesh_instance/" + key])
	if options.get("generate/physics"):
		_add_body(source, node, options)
	if not is_instance_valid(node):
		return
	var navigation: int = options.get("generate/navmesh", Extra.NONE)
	if navigation == Extra.BESIDE_MESH:
		Nodes.add(node, Nodes.navigation_region(node.mesh))
	if navigation == Extra.INSTEAD_OF_MESH:
		Nodes.replace(node, Nodes.navigation_region(node.mesh), "NavigationRegion3D")
	elif options.get("generate/occluder", Extra.NONE) == Extra.INSTEAD_OF_MESH:
		node.free()


static func _add_body(source: Source, node: MeshInstance3D, options: Dictionary) -> void:
	var kind: int = options.get("physics/body_type", Body.STATIC)
	var form: int = options.get("physics/shape_type", Shape.AUTOMATIC)
	if form == Shape.AUTOMATIC:
		form = Shape.CONVEX if kind == Body.DYNAMIC else Shape.TRIMESH
	var is_baked: bool = source.option("nodes/apply_root_scale", true)
	var scale: float = source.option("nodes/root_scale", 1.0) if is_baked else 1.0
	var shape := _make_shape(node.mesh, form, options, scale)
	var body: CollisionObject3D
	match kind:
		Body.DYNAMIC:
			body = Nodes.wrap_in(node, RigidBody3D.new(), node.name)
		Body.AREA:
			body = Nodes.replace(node, Area3D.new(), node.name)
		_:
			body = Nodes.add(node, StaticBody3D.new())
	if form in PRIMITIVES:
		var turn := _vector(options, "primitive/rotation", Vector3.ZERO) * PI / 180
		var shift := _vector(options, "primitive/position", Vector3.ZERO) * scale
		body.transform *= Transform3D(Basis.from_euler(turn), shift)
	body.collision_layer = options.get("physics/layer", 1)
	body.collision_mask = options.get("physics/mask", 1)
	var material := source.linked(options.get("physics/physics_material_override"))
	body.set("physics_material_override", material)
	Nodes.add_shape(body, shape)


static func _make_shape(mesh: Mesh, form: int, options: Dictionary, scale: float) -> Shape3D:
	if form in PRIMITIVES:
		var shape: Shape3D = ClassDB.instantiate(PRIMITIVES[form])
		shape.set("size", _vector(options, "primitive/size", Vector3.ONE * 2) * scale)
		shape.set("height", options.get("primitive/height", 1.0) * scale)
		shape.set("radius", options.get("primitive/radius", 1.0) * scale)
		return shape
	# The true outline stands in for convex pieces, where the body stays still.
	var is_still: bool = options.get("physics/body_type", Body.STATIC) == Body.STATIC
	if form == Shape.TRIMESH or (form == Shape.DECOMPOSED and is_still):
		return mesh.create_trimesh_shape()
	return mesh.create_convex_shape()


static func _vector(options: Dictionary, key: String, default: Vector3) -> Vector3:
	return Source.to_type(options.get(key, default), TYPE_VECTOR3)
