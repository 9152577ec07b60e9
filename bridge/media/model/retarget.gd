extends Object
## The names that a bone map gives a skeleton and its bones, which scenes and animations refer to.

const Animations := preload("animations.gd")
const Nodes := preload("nodes.gd")
const Source := preload("../source.gd")

const RENAMER := "retarget/bone_renamer/"


static func apply(source: Source, root: Node) -> void:
	for skeleton: Skeleton3D in Nodes.below(root, "Skeleton3D"):
		var old_path := str(root.get_path_to(skeleton))
		var options := source.part("nodes", "PATH:" + old_path)
		if not options.has("retarget/bone_map"):
			continue
		var map := source.linked(options["retarget/bone_map"]) as BoneMap
		var names := {}
		if map and options.get(RENAMER + "rename_bones", true):
			names = _rename_bones(skeleton, map)
		var new_path := old_path
		if options.get(RENAMER + "unique_node/make_unique", true):
			skeleton.name = options.get(RENAMER + "unique_node/skeleton_name", "GeneralSkeleton")
			skeleton.unique_name_in_owner = true
			new_path = "%" + skeleton.name
		_rename_tracks(root, old_path, new_path, names)
		source.warn("This skeleton keeps its own rest pose, so other rigs' animations may look bent.")


## Gives the new names by the old.
static func _rename_bones(skeleton: Skeleton3D, map: BoneMap) -> Dictionary:
	var names := {}
	for bone in skeleton.get_bone_count():
		var name := map.find_profile_bone_name(skeleton.get_bone_name(bone))
		if name and skeleton.find_bone(name) < 0:
			names[skeleton.get_bone_name(bone)] = name
			skeleton.set_bone_name(bone, name)
	var skins := {}
	for child in skeleton.get_children():
		if child is BoneAttachment3D:
			child.bone_name = names.get(child.bone_name, child.bone_name)
		elif child is MeshInstance3D and child.skin:
			skins[child.skin] = true
	for skin: Skin in skins:
		for bind in skin.get_bind_count():
			skin.set_bind_name(bind, names.get(skin.get_bind_name(bind), skin.get_bind_name(bind)))
	return names


static func _rename_tracks(root: Node, old_path: String, new_path: String, names: Dictionary) -> void:
	for animation: Animation in Animations.all(root):
		for track in animation.get_track_count():
			var path := str(animation.track_get_path(track))
			var rest := path.trim_prefix(old_path)
			if path.begins_with(old_path + ":"):
				rest = ":%s" % names.get(rest.substr(1), rest.substr(1))
			if rest.left(1) in ["", ":", "/"]:
				animation.track_set_path(track, new_path + rest)
