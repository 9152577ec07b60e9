extends Object
## Puts the project's files under res://.

## What was mounted last.
static var mounted := {"uids": {}, "spellings": {}}


## `content` is `{ packs, largeFiles, uids, spellings }`. Mounting again brings in what changed.
static func mount(content: Dictionary) -> void:
	GameEditorRuntime.project_mounted = true
	mounted = content
	for pack: String in content.packs:
		_mount_pack(pack)
	for large: Dictionary in content.largeFiles:
		if FileAccess.file_exists(large.pack) or _pack_large_file(large):
			_mount_pack(large.pack)
	for uid: String in content.uids:
		var id := ResourceUID.text_to_id(uid)
		if ResourceUID.has_id(id):
			ResourceUID.set_id(id, content.uids[uid])
		elif id != ResourceUID.INVALID_ID:
			ResourceUID.add_id(id, content.uids[uid])


static func _mount_pack(pack: String) -> void:
	if not ProjectSettings.load_resource_pack(pack):
		GameEditorRuntime.report("", "The project's files could not be read from the cache.")


## The engine copies a large file itself, so that its bytes never pass through the app.
static func _pack_large_file(large: Dictionary) -> bool:
	var draft: String = large.pack + ".tmp"
	var packer := PCKPacker.new()
	var packed := (
		packer.pck_start(draft) == OK
		and packer.add_file(large.path, large.file) == OK
		and packer.flush() == OK
		and DirAccess.rename_absolute(draft, large.pack) == OK
	)
	if not packed:
		GameEditorRuntime.report(large.path, "This file could not be copied. Free some storage.")
	return packed
