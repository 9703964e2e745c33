#!/usr/bin/env bash
# Runs the core's tests, then checks the syntax and style of every Kotlin file.
set -euo pipefail
source "$(dirname "$0")/build.sh"

# Gradle also runs the tests in this directory.
cd "$WEAROS_DIRECTORY/core"
class_path=$(get_class_path gson junit4 hamcrest)
build_jar "$OUTPUT_DIRECTORY/tests.jar" "$class_path" src/main src/test
(cd src/test/kotlin && find app -name '*Test.kt') | sed 's/\.kt$//' | tr / . | sort |
  xargs java -classpath "$OUTPUT_DIRECTORY/tests.jar:$class_path" org.junit.runner.JUnitCore

cd "$WEAROS_DIRECTORY/../.."
ktlint --relative 'watch/wearos/**/*.kt' 'modules/**/*.kt' 'plugins/**/*.kt' '!**/build/**'
