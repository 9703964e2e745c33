#!/usr/bin/env bash
# Runs the core's tests, then checks the syntax and style of every Swift file.
set -euo pipefail
cd "$(dirname "$0")/../../.."

swift test --package-path watch/watchos --disable-swift-testing -Xswiftc -warnings-as-errors

list_swift_files() {
  git ls-files -z --cached --others --exclude-standard 'watch/watchos/*.swift' 'modules/*.swift'
}

# Parsing resolves no imports, so it covers the files that need Apple's SDK to compile.
list_swift_files | xargs -0 swiftc -frontend -parse
list_swift_files | xargs -0 swift format lint --strict --parallel
