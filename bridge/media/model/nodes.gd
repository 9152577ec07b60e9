extends Object
## Changes to a model's tree. Owners are set once at the end, so none of these minds them.


## Parents come before their children.
static func below(root: Node, type := "") -> Array[Node]:
	return root.find_children("*", type, true, false)


## The root is among them where it is of the type.
static func all(root: Node, type: String) -> Array[Node]:
	var nodes := below(root, type)
	if root.is_class(type):
		nodes.push_front(root)
	return nodes


static func mesh_of(node: Node) -> Mesh:
	return node.mesh if node is MeshInstance3D else null


static func replace(node: Node3D, successor: Node3D, name: String) -> Node3D:
	_hand_over(node, successor, name)
	node.free()
	return successor


## `parent` takes the node's place and children, and the node goes under it.
static func wrap_in(node: Node3D, parent: Node3D, name: String) -> Node3D:
	_hand_over(node, parent, name)
	node.transform = Transform3D.IDENTITY
	node.owner = null
	parent.add_child(node, true)
	return parent


static func add(parent: Node, child: Node3D) -> Node3D:
	parent.add_child(child, true)
	return child


static func add_shape(body: Node, shape: Shape3D) -> void:
	add(body, CollisionShape3D.new()).shape = shape


static func navigation_region(mesh: Mesh) -> NavigationRegion3D:
	var navigation := NavigationMesh.new()
	navigation.create_from_mesh(mesh)
	var region := NavigationRegion3D.new()
	region.navigation_mesh = navigation
	return region


static func _hand_over(node: Node3D, successor: Node3D, name: String) -> void:
	successor.name = name
	successor.transform = node.transform
	for key in node.get_meta_list():
		successor.set_meta(key, node.get_meta(key))
	node.replace_by(successor)
