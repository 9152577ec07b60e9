extends RefCounted
## The instance of the open scene, kept still and edited in place.

const Library := preload("library.gd")
const Wire := preload("wire.gd")

## By class, the values that keep a node from moving, sounding or taking over the view.
const STILL: Dictionary[String, Dictionary] = {
	"Node": {"process_mode": Node.PROCESS_MODE_PAUSABLE},
	"AnimatableBody2D": {"sync_to_physics": false},
	"AnimatableBody3D": {"sync_to_physics": false},
	"AnimatedSprite2D": {"autoplay": ""},
	"AnimatedSprite3D": {"autoplay": ""},
	"AnimationMixer": {"active": false},
	"AnimationPlayer": {"autoplay": ""},
	"AudioStreamPlayer": {"autoplay": false, "playing": false},
	"AudioStreamPlayer2D": {"autoplay": false, "playing": false},
	"AudioStreamPlayer3D": {"autoplay": false, "playing": false},
	"Camera2D": {"enabled": false},
	"TouchScreenButton": {"visibility_mode": TouchScreenButton.VISIBILITY_ALWAYS},
	"VideoStreamPlayer": {"autoplay": false},
	"Window": {"visible": false},
}

var root: Node

var _viewport: Viewport
var _library: Library
var _still_by_class: Dictionary[String, Dictionary] = {}


func _init(viewport: Viewport, library: Library) -> void:
	_viewport = viewport
	_library = library


func find(path: String) -> Node:
	return root.get_node_or_null(path) if root else null


## An empty `file` leaves the stage empty.
func show(file: String) -> void:
	if root:
		root.free()
	root = _library.instantiate(file)
	if root:
		_still(root)
		_viewport.add_child(root)


func change(path: String, props: Array) -> void:
	var node := find(path)
	if not node:
		return
	var held := _still_values(node, node.get_viewport() != _viewport)
	var values := _library.wire.decode_props(props)
	for key: String in values:
		if not held.has(key):
			Wire.assign(node, key, values[key])


func create(parent_path: String, table: Dictionary) -> void:
	var parent := find(parent_path)
	if not parent:
		return
	var branch := _library.build_scene(table).instantiate()
	var node := branch.get_child(0)
	var members := branch.find_children("*", "", true, false).filter(
		func(member: Node) -> bool: return member.owner == branch
	)
	for member: Node in members:
		member.owner = null
	branch.remove_child(node)
	branch.free()
	_still(node, parent.get_viewport() != _viewport)
	# Tool scripts look for %names in _ready, which comes after this signal.
	for member: Node in members:
		member.tree_entered.connect(member.set_owner.bind(root), CONNECT_ONE_SHOT)
	parent.add_child(node)


func remove(path: String) -> void:
	var node := find(path)
	if node:
		node.free()


func order(parent_path: String, names: Array) -> void:
	var index := 0
	for name: String in names:
		var child := find(parent_path.path_join(name))
		if child:
			child.get_parent().move_child(child, index)
			index += 1


## Tile maps and tool scripts add nodes of their own, which may come with the game's scripts.
func on_node_added(node: Node) -> void:
	if node.process_mode == Node.PROCESS_MODE_PAUSABLE or not _viewport.is_ancestor_of(node):
		return
	var script: Script = node.get_script()
	if script and not script.is_tool():
		node.set_script(null)
	node.process_mode = Node.PROCESS_MODE_PAUSABLE


func _still(node: Node, in_own_viewport := false) -> void:
	var values := _still_values(node, in_own_viewport)
	for key: String in values:
		node.set(key, values[key])
	for child in node.get_children():
		_still(child, in_own_viewport or node is Viewport)


## A camera in one of the scene's own viewports is part of the picture, and stays on.
func _still_values(node: Node, in_own_viewport: bool) -> Dictionary:
	var type := "Node" if in_own_viewport and node is Camera2D else node.get_class()
	if not _still_by_class.has(type):
		_still_by_class[type] = {}
		for base in STILL:
			if ClassDB.is_parent_class(type, base):
				_still_by_class[type].merge(STILL[base])
	return _still_by_class[type]
