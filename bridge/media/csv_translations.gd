extends Object
## The `<table>.<locale>.translation` files that Godot makes from a CSV table.

const DELIMITERS := [",", ";", "\t"]
const CONTEXT_COLUMN := "?context"
const NOT_UTF8 := "This table is not UTF-8 text. Save it as CSV UTF-8."
const NO_COLUMN := (
	'This table has no column "%s". Its first row must hold a heading for the keys and then the '
	+ 'locales, with "%s" between them.'
)


static func table_of(translation_path: String) -> String:
	return translation_path.get_basename().get_basename() + ".csv"


## Null where the table has no column for the file's locale.
static func read(translation_path: String, params: Dictionary) -> Translation:
	var table := FileAccess.open(table_of(translation_path), FileAccess.READ)
	if table.get_as_text().contains("\ufffd"):
		GameEditorRuntime.report(table_of(translation_path), NOT_UTF8)
	var delimiter: String = DELIMITERS[params.get("delimiter", 0)]
	var headings := Array(table.get_csv_line(delimiter))
	var translation := Translation.new()
	translation.locale = translation_path.get_basename().get_extension()
	var column := headings.map(_locale_of).find(_locale_of(translation.locale), 1)
	var context_column := headings.find(CONTEXT_COLUMN)
	if column < 0:
		var problem := NO_COLUMN % [translation.locale, delimiter.c_escape()]
		GameEditorRuntime.report(table_of(translation_path), problem)
		return null
	while not table.eof_reached():
		var row := table.get_csv_line(delimiter)
		if row.size() <= maxi(column, context_column) or not row[0] or not row[column]:
			continue
		translation.add_message(
			row[0].c_unescape() if params.get("unescape_keys", false) else row[0],
			row[column].c_unescape() if params.get("unescape_translations", true) else row[column],
			row[context_column] if context_column > 0 else ""
		)
	return translation


static func _locale_of(heading: String) -> String:
	return TranslationServer.standardize_locale(heading.strip_edges()).to_lower()
