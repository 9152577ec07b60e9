extends Object
## Sound and video.

const Source := preload("source.gd")

const RIFF_HEADER_BYTES := 8
## The engine reads a missing option as 0, which for these is not the importer's default.
const WAV_DEFAULTS := {"edit/loop_end": -1, "force/max_rate_hz": 44100}
const LOOP_OPTIONS := ["loop", "loop_offset", "bpm", "beat_count", "bar_beats"]


static func read_wav(source: Source) -> Resource:
	var bytes := Source.read(source.path)
	if bytes.size() <= RIFF_HEADER_BYTES:
		return null
	# Many tools leave out the last pad byte or misstate the length, which only a file read forgives.
	if bytes.size() % 2 == 1:
		bytes.append(0)
	bytes.encode_u32(4, bytes.size() - RIFF_HEADER_BYTES)
	# Compressing would take longer than the rest of the start, and sounds no better.
	var options := source.params.merged(WAV_DEFAULTS).merged({"compress/mode": 0}, true)
	return AudioStreamWAV.load_from_buffer(bytes, options)


static func read_ogg(source: Source) -> Resource:
	return _with_loop(source, AudioStreamOggVorbis.load_from_buffer(Source.read(source.path)))


static func read_mp3(source: Source) -> Resource:
	return _with_loop(source, AudioStreamMP3.load_from_buffer(Source.read(source.path)))


static func read_video(source: Source) -> Resource:
	if not ClassDB.class_exists("VideoStreamTheora"):
		return source.fail("This build of the engine plays no video.")
	var video: VideoStream = ClassDB.instantiate("VideoStreamTheora")
	video.file = Source.file_of(source.path)
	return video


static func _with_loop(source: Source, stream: AudioStream) -> AudioStream:
	if stream:
		for key: String in LOOP_OPTIONS:
			stream.set(key, source.option(key, stream.get(key)))
	return stream
