extends Object
## The nodes of a model or a binary scene, for the app's scene tree and inspector.


## `[{ name, type, parent, properties }]`, with plain values that differ from the class's, as text.
static func of_tree(root: Node) -> Array[Dictionary]:
	var nodes: Array[Dictionary] = []
	for node: Node in [root] + root.find_children("*"):
		nodes.append({
			"name": node.name,
			"type": node.get_class(),
			"parent": null if node == root else str(root.get_path_to(node.get_parent())),
			"properties": _properties(node),
		})
	return nodes


static func _properties(node: Node) -> Array[Array]:
	var properties: Array[Array] = []
	for property in ClassDB.class_get_property_list(node.get_class()):
		if not property.usage & PROPERTY_USAGE_STORAGE or property.type > TYPE_NODE_PATH:
			continue
		var value: Variant = node.get(property.name)
		var usual: Variant = ClassDB.class_get_property_default_value(node.get_class(), property.name)
		if typeof(value) == typeof(usual) and not is_same(value, usual):
			properties.append([property.name, var_to_str(value)])
	# Empty slots tell the inspector how many surfaces the mesh has.
	if node is MeshInstance3D:
		for surface: int in node.get_surface_override_material_count():
			properties.append(["surface_material_override/%d" % surface, "null"])
	return properties
