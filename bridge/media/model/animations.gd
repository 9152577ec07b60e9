extends Object
## A model's animations, as Godot's importer leaves them.

const Source := preload("../source.gd")

const POSE_TRACKS := {
	Animation.TYPE_POSITION_3D: "position",
	Animation.TYPE_ROTATION_3D: "rotation",
	Animation.TYPE_SCALE_3D: "scale",
}
const MAX_SLICES := 256


## An empty one where the model has no animations.
static func library_of(root: Node) -> AnimationLibrary:
	for child in root.get_children():
		if child is AnimationPlayer and child.has_animation_library(&""):
			return child.get_animation_library(&"")
	return AnimationLibrary.new()


static func all(root: Node) -> Array:
	var library := library_of(root)
	return library.get_animation_list().map(library.get_animation)


## The node behind each path that a track names, taken before nodes are renamed or removed.
static func find_targets(root: Node) -> Dictionary:
	var targets := {}
	for animation: Animation in all(root):
		for track in animation.get_track_count():
			var names := String(animation.track_get_path(track).get_concatenated_names())
			if not targets.has(names):
				targets[names] = root.get_node_or_null(names)
	return targets


static func follow_targets(root: Node, targets: Dictionary) -> void:
	var moved := {}
	for names: String in targets:
		var now := str(root.get_path_to(targets[names])) if is_instance_valid(targets[names]) else ""
		if now != names:
			moved[names] = now
	for animation: Animation in all(root) if moved else []:
		for track in range(animation.get_track_count() - 1, -1, -1):
			var path := animation.track_get_path(track)
			var names := String(path.get_concatenated_names())
			if moved.get(names):
				animation.track_set_path(track, moved[names] + str(path).trim_prefix(names))
			elif moved.has(names):
				animation.remove_track(track)


static func apply_options(source: Source, root: Node) -> void:
	_add_rest_keys(root)
	var library := library_of(root)
	for name in library.get_animation_list():
		var options := source.part("animations", name)
		if not options:
			continue
		var animation := library.get_animation(name)
		for number in range(1, mini(options.get("slices/amount", 0), MAX_SLICES) + 1):
			_add_slice(source, library, animation, options, "slice_%d/" % number)
		animation.loop_mode = options.get("settings/loop_mode", Animation.LOOP_NONE)
		var saved := source.saved_as(options, "save_to_file") as Animation
		if options.get("slices/amount") and library.get_animation(name) == animation:
			library.remove_animation(name)
		elif saved:
			library.add_animation(name, saved)


## Whatever one animation moves, the others put back at rest; else a limb stays where it was left.
static func _add_rest_keys(root: Node) -> void:
	var owned := {}
	var used := {}
	for animation: Animation in all(root):
		owned[animation] = {}
		for track in animation.get_track_count():
			var type := animation.track_get_type(track)
			if type in POSE_TRACKS:
				owned[animation][[animation.track_get_path(track), type]] = true
		used.merge(owned[animation])
	for key: Array in used:
		var rest: Variant = _rest_value(root, key[0], POSE_TRACKS[key[1]])
		for animation: Animation in owned:
			if rest != null and not owned[animation].has(key):
				var track := animation.add_track(key[1])
				animation.track_set_path(track, key[0])
				animation.track_set_imported(track, true)
				animation.track_insert_key(track, 0, rest)


static func _rest_value(root: Node, path: NodePath, part: String) -> Variant:
	var node := root.get_node_or_null(NodePath(path.get_concatenated_names())) as Node3D
	if node is Skeleton3D and path.get_subname_count() > 0:
		var bone: int = node.find_bone(path.get_subname(0))
		return node.call("get_bone_pose_" + part, bone) if bone >= 0 else null
	return node.get("quaternion" if part == "rotation" else part) if node else null


static func _add_slice(
	source: Source, library: AnimationLibrary, whole: Animation, options: Dictionary, prefix: String
) -> void:
	var fps: float = source.option("animation/fps", 30.0)
	var from: float = options.get(prefix + "start_frame", 0) / fps
	var to: float = options.get(prefix + "end_frame", 0) / fps
	if from >= to or not options.get(prefix + "name"):
		return
	var slice := source.saved_as(options, prefix + "save_to_file") as Animation
	if not slice:
		slice = _cut(whole, from, to)
		slice.loop_mode = options.get(prefix + "loop_mode", Animation.LOOP_NONE)
	library.add_animation(options[prefix + "name"], slice)


static func _cut(whole: Animation, from: float, to: float) -> Animation:
	var slice := Animation.new()
	slice.length = to - from
	for track in whole.get_track_count():
		var type := whole.track_get_type(track)
		var kind := "blend_shape" if type == Animation.TYPE_BLEND_SHAPE else "value"
		var sample := Callable(whole, "%s_track_interpolate" % POSE_TRACKS.get(type, kind))
		slice.track_set_path(slice.add_track(type), whole.track_get_path(track))
		slice.track_insert_key(track, 0, sample.call(track, from))
		for key in whole.track_get_key_count(track):
			var time := whole.track_get_key_time(track, key)
			if time > from and time < to:
				slice.track_insert_key(track, time - from, whole.track_get_key_value(track, key))
		slice.track_insert_key(track, to - from, sample.call(track, to))
	return slice
