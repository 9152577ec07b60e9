extends Node
## Stands in for each of the project's autoloads, so that scripts which name one still compile.
