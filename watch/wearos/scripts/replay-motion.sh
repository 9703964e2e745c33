#!/usr/bin/env bash
# Usage: replay-motion.sh <kayak|crew>
# Reads `time_s,x,y,z` rows from stdin, where a blank line ends a recording, and prints one stroke
# count a line.
set -euo pipefail
source "$(dirname "$0")/build.sh"

cd "$WEAROS_DIRECTORY"
class_path=$(get_class_path gson)
build_jar "$OUTPUT_DIRECTORY/replay.jar" "$class_path" core/src/main replay
exec java -classpath "$OUTPUT_DIRECTORY/replay.jar:$class_path" app.wakeline.wear.replay.ReplayMotionKt "$@"
