# Sourced by the test and benchmark scripts. Compiles this module without Gradle, which would need the Android SDK,
# and sets `classpath`. KOTLIN_LIBRARIES overrides the paths of Debian's jars.

libraries="${KOTLIN_LIBRARIES:-/usr/share/java/gson.jar:/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}"

if ! command -v kotlinc >/dev/null; then
    echo "kotlinc is not on PATH. See docs/blocking.md." >&2
    exit 1
fi
IFS=: read -ra jars <<<"$libraries"
for jar in "${jars[@]}"; do
    if [[ ! -f "$jar" ]]; then
        echo "$jar does not exist. See docs/blocking.md." >&2
        exit 1
    fi
done

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

kotlinc -Werror -jvm-target 17 -classpath "$libraries" -include-runtime -d "$output_directory/core.jar" android/core/src
classpath="$output_directory/core.jar:$libraries"
