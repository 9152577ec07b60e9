extends Object
## What is under a finger, front to back, as `{ path, box, faint }`. `box` is in the world, and a
## faint node is one that has a size but draws nothing.

const Bounds := preload("bounds.gd")

const SMALL_REACHES := 5.0


static func at_point(root: Node, point: Vector2, reach: float) -> Array[Dictionary]:
	var ranked: Array[Array] = []
	for item: CanvasItem in Bounds.visible_in(root, false):
		var rect: Variant = Bounds.own(item)
		var global: Transform2D = Bounds.global_of(item)
		if rect == null or global.determinant() == 0.0:
			continue
		var local := global.affine_inverse() * point
		var nearest := local.clamp(rect.position, rect.end)
		var gap := 0.0 if nearest == local else (global * nearest).distance_to(point)
		if gap <= reach and _covers(item, nearest):
			var layer := item.get_canvas_layer_node()
			var depth := [layer.layer if layer else 0, _z_of(item), ranked.size()]
			# A finger beside something small means that, and not the large thing that it is on.
			var is_small: bool = (global * rect).size.length() < reach * SMALL_REACHES
			ranked.append([int(is_small), -gap] + depth + [item])
	ranked.sort()
	ranked.reverse()
	return _describe(root, ranked)


## Each hit also has its `distance` along the ray.
static func along_ray(root: Node, from: Vector3, direction: Vector3) -> Array[Dictionary]:
	var ranked: Array[Array] = []
	for node: Node3D in Bounds.visible_in(root, true):
		var distance := _distance_to(node, from, direction)
		if distance < INF:
			ranked.append([distance, ranked.size(), node])
	ranked.sort()
	var hits := _describe(root, ranked)
	for i in hits.size():
		hits[i]["distance"] = ranked[i][0]
	return hits


static func _describe(root: Node, ranked: Array[Array]) -> Array[Dictionary]:
	var hits: Array[Dictionary] = []
	for rank in ranked:
		var node: Node = rank.back()
		var draws := node is PanelContainer or node is SubViewportContainer or node is TabContainer
		hits.append({
			"path": str(root.get_path_to(node)),
			"box": Bounds.numbers(Bounds.global_of(node) * Bounds.own(node)),
			"faint": node.get_class() == "Control" or (node is Container and not draws),
		})
	return hits


static func _covers(item: CanvasItem, point: Vector2) -> bool:
	if item is TileMapLayer:
		return item.get_cell_source_id(item.local_to_map(point)) != -1
	if item is TileMap:
		var cell: Vector2i = item.local_to_map(point)
		return range(item.get_layers_count()).any(
			func(layer: int) -> bool: return item.get_cell_source_id(layer, cell) != -1
		)
	if item is Polygon2D and item.polygons.is_empty():
		return Geometry2D.is_point_in_polygon(point - item.offset, item.polygon)
	return true


static func _z_of(item: CanvasItem) -> int:
	var parent := item.get_parent() as CanvasItem
	return item.z_index + (_z_of(parent) if parent and item.z_as_relative else 0)


static func _distance_to(node: Node3D, from: Vector3, direction: Vector3) -> float:
	if node is GridMap:
		var cells: Array = node.get_meshes()
		var nearest := INF
		for i in range(0, cells.size(), 2):
			var mesh: Mesh = cells[i + 1]
			var place: Transform3D = node.global_transform * cells[i]
			nearest = minf(nearest, _cast(place, mesh.get_aabb(), mesh, from, direction))
		return nearest
	var box: Variant = Bounds.own(node)
	if box == null:
		return INF
	# Bones move a skinned mesh's triangles, so its box stands for it.
	var is_rigid: bool = node is MeshInstance3D and not node.get_skin_reference()
	var surface: Mesh = node.mesh if is_rigid else null
	if node is CSGShape3D and node.get_meshes():
		surface = node.get_meshes()[1]
	return _cast(node.global_transform, box, surface, from, direction)


## Without a mesh the box stands for it, unless the ray starts inside the box.
static func _cast(
	place: Transform3D, box: AABB, mesh: Mesh, from: Vector3, direction: Vector3
) -> float:
	if place.basis.determinant() == 0.0:
		return INF
	var to_local := place.affine_inverse()
	var start := to_local * from
	var heading := (to_local.basis * direction).normalized()
	var point: Variant = box.grow(0.0001).intersects_ray(start, heading)
	if point == null:
		return INF
	var triangles := mesh.generate_triangle_mesh() if mesh else null
	if triangles:
		point = triangles.intersect_ray(start, heading).get("position")
	elif box.has_point(start):
		return INF
	return INF if point == null else from.distance_to(place * point)
