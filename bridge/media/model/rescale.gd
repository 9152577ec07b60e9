extends Object
## Bakes the root scale into a model, so that its nodes keep a scale of one.

const Animations := preload("animations.gd")
const Nodes := preload("nodes.gd")


static func apply(root: Node, factor: float) -> void:
	var shared := {}
	for node: Node3D in Nodes.all(root, "Node3D"):
		node.position *= factor
		if node is Skeleton3D:
			_scale_bones(node, factor)
		elif node is MeshInstance3D:
			shared[node.mesh] = true
			shared[node.skin] = true
	for resource: Resource in shared:
		if resource is ArrayMesh:
			_scale_mesh(resource, factor)
		elif resource is Skin:
			for bind: int in resource.get_bind_count():
				resource.set_bind_pose(bind, _moved(resource.get_bind_pose(bind), factor))
	for animation: Animation in Animations.all(root):
		_scale_animation(animation, factor)


static func _moved(transform: Transform3D, factor: float) -> Transform3D:
	return Transform3D(transform.basis, transform.origin * factor)


static func _scale_bones(skeleton: Skeleton3D, factor: float) -> void:
	for bone in skeleton.get_bone_count():
		skeleton.set_bone_rest(bone, _moved(skeleton.get_bone_rest(bone), factor))
		skeleton.set_bone_pose_position(bone, skeleton.get_bone_pose_position(bone) * factor)


static func _scale_mesh(mesh: ArrayMesh, factor: float) -> void:
	var original: ArrayMesh = mesh.duplicate()
	var scaling := Transform3D.IDENTITY.scaled(Vector3.ONE * factor)
	mesh.clear_surfaces()
	for surface in original.get_surface_count():
		var arrays := original.surface_get_arrays(surface)
		var shapes := original.surface_get_blend_shape_arrays(surface)
		for each: Array in [arrays] + shapes:
			each[Mesh.ARRAY_VERTEX] = scaling * each[Mesh.ARRAY_VERTEX]
		var primitive := original.surface_get_primitive_type(surface)
		var flags := original.surface_get_format(surface)
		mesh.add_surface_from_arrays(primitive, arrays, shapes, {}, flags)
		mesh.surface_set_name(surface, original.surface_get_name(surface))
		mesh.surface_set_material(surface, original.surface_get_material(surface))


static func _scale_animation(animation: Animation, factor: float) -> void:
	for track in animation.get_track_count():
		if animation.track_get_type(track) == Animation.TYPE_POSITION_3D:
			for key in animation.track_get_key_count(track):
				var position: Vector3 = animation.track_get_key_value(track, key)
				animation.track_set_key_value(track, key, position * factor)
