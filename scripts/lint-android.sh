#!/usr/bin/env bash
# Checks what can be checked without the Android SDK. Needs ktlint and xmllint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

find android/app/src android/core/src -name '*.kt' -exec ktlint --relative {} +

# xmllint prints an undeclared namespace prefix but exits with 0.
xml_errors="$(find android/app/src -name '*.xml' -exec xmllint --noout {} + 2>&1 || true)"
if [[ -n "$xml_errors" ]]; then
    echo "$xml_errors" >&2
    exit 1
fi

output_directory=build/codegen
mkdir -p "$output_directory"
node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
    --platform android "$output_directory/schema.json" src/native
node node_modules/react-native/scripts/generate-specs-cli.js \
    --platform android --schemaPath "$output_directory/schema.json" --outputDir "$output_directory" \
    --libraryName PlainfeedSpecs --javaPackageName com.plainfeed.specs
