extends Object
## How much room nodes take. The app gets a box as its lowest corner followed by its size.

## A selection outline holds this many descendants at most, so that an edit stays cheap.
const OUTLINE_NODES := 300


## The Rect2 or AABB of what a node itself draws, in its own space, or null.
static func own(node: Node) -> Variant:
	if node is Control:
		return Rect2(Vector2.ZERO, node.size)
	if node is Node2D:
		return _own_2d(node)
	if node is GridMap:
		var cells: Array = node.get_meshes()
		var box: Variant = null
		for i in range(0, cells.size(), 2):
			box = _merge(box, cells[i] * cells[i + 1].get_aabb())
		return box
	if node is GeometryInstance3D and node is not GPUParticles3D and node is not CPUParticles3D:
		return _skin_shift(node) * node.get_aabb().abs() if node.get_aabb().size else null
	return null


## `{ global, parent, own, whole }`: two transforms, and boxes without and with descendants.
static func measure(node: Node) -> Dictionary:
	var is_3d := node is Node3D
	var global: Variant = global_of(node)
	var above := node.get_parent()
	var parent: Variant = Transform3D.IDENTITY if is_3d else node.get_canvas_transform()
	if not node.top_level and (above is Node3D if is_3d else above is CanvasItem):
		parent = global_of(above)
	var members := _visible_branch(node, is_3d, OUTLINE_NODES)
	var is_flat := is_zero_approx((global.basis if is_3d else global).determinant() * 1e6)
	return {
		"global": numbers(global),
		"parent": numbers(parent),
		"own": numbers(own(node)),
		"whole": null if is_flat else numbers(_around(members, global.affine_inverse())),
	}


## The box of a node and all its descendants, in the world.
static func extent(node: Node, is_3d: bool) -> Variant:
	var world: Variant = Transform3D.IDENTITY if is_3d else Transform2D.IDENTITY
	return numbers(_around(visible_in(node, is_3d), world))


## The visible nodes of one dimension in a branch, in tree order.
static func visible_in(node: Node, is_3d: bool) -> Array[Node]:
	var type := "Node3D" if is_3d else "CanvasItem"
	var found := node.find_children("*", type, true, false)
	if node.is_class(type):
		found.push_front(node)
	return found.filter(_is_shown.bind(node.get_parent().get_viewport()))


static func global_of(node: Node) -> Variant:
	return node.global_transform if node is Node3D else node.get_global_transform_with_canvas()


static func numbers(value: Variant) -> Variant:
	if value == null or not value.is_finite():
		return null
	# The app has a basis by rows, as files do.
	if value is Transform3D:
		value = Transform3D(value.basis.transposed(), value.origin)
	return JSON.from_native(value).args


static func _is_shown(node: Node, viewport: Viewport) -> bool:
	if not node.is_visible_in_tree():
		return false
	if node is Node3D:
		return node.get_world_3d() == viewport.find_world_3d()
	return node.get_viewport() == viewport


## Like `visible_in`, but only the node itself where its branch has more than `limit` nodes.
static func _visible_branch(node: Node, is_3d: bool, limit: int) -> Array[Node]:
	var waiting: Array[Node] = [node]
	while waiting:
		var next: Node = waiting.pop_back()
		limit -= next.get_child_count()
		if limit < 0:
			return [node]
		waiting.append_array(next.get_children())
	return visible_in(node, is_3d)


static func _around(nodes: Array[Node], from_world: Variant) -> Variant:
	var box: Variant = null
	for node in nodes:
		var drawn: Variant = own(node)
		if drawn != null:
			box = _merge(box, from_world * global_of(node) * drawn)
	return box


## Bones may turn and scale a whole mesh from how it is stored. The first stands for them all.
static func _skin_shift(node: Node) -> Transform3D:
	var reference: SkinReference = node.get_skin_reference() if node is MeshInstance3D else null
	var skeleton := node.get_node_or_null(node.skeleton) as Skeleton3D if reference else null
	if not skeleton or reference.get_skin().get_bind_count() == 0:
		return Transform3D.IDENTITY
	var skin := reference.get_skin()
	var named := skeleton.find_bone(skin.get_bind_name(0))
	var bone := named if named >= 0 else skin.get_bind_bone(0)
	if bone < 0 or bone >= skeleton.get_bone_count():
		return Transform3D.IDENTITY
	return skeleton.get_bone_global_pose(bone) * skin.get_bind_pose(0)


static func _merge(box: Variant, other: Variant) -> Variant:
	return other if box == null else box.merge(other)


static func _own_2d(node: Node2D) -> Variant:
	if node is Sprite2D:
		return node.get_rect().abs() if node.texture else null
	if node is AnimatedSprite2D:
		var frames: SpriteFrames = node.sprite_frames
		if frames and frames.has_animation(node.animation):
			var frame := frames.get_frame_texture(node.animation, node.frame)
			return _texture_rect(frame, node.offset, node.centered)
	elif node is TouchScreenButton:
		return _texture_rect(node.texture_normal, Vector2.ZERO, false)
	elif node is TileMapLayer or node is TileMap:
		return _tiles_rect(node)
	elif node is Polygon2D:
		return _points_rect(Transform2D(0.0, node.offset) * node.polygon, 0.0)
	elif node is Line2D:
		return _points_rect(node.points, node.width / 2.0)
	elif node is MeshInstance2D and node.mesh:
		var box: AABB = node.mesh.get_aabb()
		return Rect2(box.position.x, box.position.y, box.size.x, box.size.y)
	return null


static func _texture_rect(texture: Texture2D, offset: Vector2, centered: bool) -> Variant:
	if not texture:
		return null
	return Rect2(offset - texture.get_size() / 2.0 if centered else offset, texture.get_size())


static func _points_rect(points: PackedVector2Array, margin: float) -> Variant:
	if points.is_empty():
		return null
	var rect := Rect2(points[0], Vector2.ZERO)
	for point in points:
		rect = rect.expand(point)
	return rect.grow(margin)


static func _tiles_rect(map: Node2D) -> Variant:
	var used: Rect2i = map.get_used_rect()
	if not map.tile_set or not used.has_area():
		return null
	var first := used.position
	var last := used.end - Vector2i.ONE
	var corners := [first, last, Vector2i(first.x, last.y), Vector2i(last.x, first.y)]
	var half := Vector2(map.tile_set.tile_size) / 2.0
	var rect: Rect2 = _points_rect(corners.map(map.map_to_local), 0.0)
	return rect.grow_individual(half.x, half.y, half.x, half.y)
