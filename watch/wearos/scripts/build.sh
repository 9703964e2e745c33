# Shared by the scripts in this directory. It builds with kotlinc, so they need no Android SDK.

readonly WEAROS_DIRECTORY=$(cd "$(dirname "${BASH_SOURCE[0]}")/.." && pwd)
readonly OUTPUT_DIRECTORY="$WEAROS_DIRECTORY/build"
# Holds gson.jar, junit4.jar and hamcrest.jar.
readonly JAR_DIRECTORY="${JAR_DIRECTORY:-/usr/share/java}"

# Prints the class path of the jars whose names are given.
get_class_path() {
  local name paths=()
  for name in "$@"; do
    if [ ! -f "$JAR_DIRECTORY/$name.jar" ]; then
      echo "$name.jar is missing from JAR_DIRECTORY ($JAR_DIRECTORY). See docs/watch.md." >&2
      return 1
    fi
    paths+=("$JAR_DIRECTORY/$name.jar")
  done
  (IFS=: && echo "${paths[*]}")
}

# Usage: build_jar JAR CLASS_PATH SOURCE_DIRECTORY...
# Does nothing when JAR is newer than every source. Compiler output goes to stderr.
build_jar() {
  local jar=$1 class_path=$2
  shift 2
  [ -f "$jar" ] && [ -z "$(find "$@" -newer "$jar" -print -quit)" ] && return
  # The language version is that of React Native's Kotlin compiler, which builds the app.
  # The JVM's optimising compiler costs more time than it saves in so short a run.
  kotlinc -J-Xmx1g -J-XX:TieredStopAtLevel=1 \
    -language-version 2.1 -api-version 2.1 -jvm-target 17 -Werror -include-runtime \
    -classpath "$class_path" -d "${jar%.jar}-$$.jar" "$@" >&2 </dev/null
  mv "${jar%.jar}-$$.jar" "$jar"
}
