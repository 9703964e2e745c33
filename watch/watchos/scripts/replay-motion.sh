#!/usr/bin/env bash
# Usage: replay-motion.sh <kayak|crew>
# Reads `time_s,x,y,z` rows from stdin, where a blank line ends a recording, and prints one stroke
# count a line.
set -euo pipefail
cd "$(dirname "$0")/.."

swift build --configuration release --product replay-motion >&2 </dev/null
exec swift run --configuration release --skip-build replay-motion "$@"
