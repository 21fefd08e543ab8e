#!/usr/bin/env bash
# Runs the JUnit tests of android/core.
set -euo pipefail
cd "$(dirname "$0")/.."
source android/core/compile.sh

cd android/core/src/test/kotlin
find com -name '*Test.kt' | sort | sed 's/\.kt$//; s|/|.|g' | xargs java -cp "$classpath" org.junit.runner.JUnitCore
