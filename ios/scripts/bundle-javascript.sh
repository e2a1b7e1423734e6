#!/bin/bash
# Xcode build phase: embeds the bundle of index.js in a release build.
set -e

source "$PROJECT_DIR/.xcode.env"

if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

export PROJECT_ROOT="$(dirname "$PROJECT_DIR")"
export ENTRY_FILE="$PROJECT_ROOT/index.js"

# Expo's CLI loads .env and applies the Metro config.
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND="export:embed"

# With a source map, Hermes leaves its debug tables out of the bytecode, as it does under Gradle.
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"

bundle_script="$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"

if [[ "$CONFIGURATION" == Debug ]]; then
  SKIP_BUNDLING=1 "$bundle_script"
elif [[ -f "$PROJECT_DIR/sentry.properties" ]]; then
  # Runs bundle_script, then uploads the source map.
  /bin/bash "$PROJECT_ROOT/node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundle_script"
else
  "$bundle_script"
fi
