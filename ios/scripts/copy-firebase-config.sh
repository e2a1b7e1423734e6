#!/bin/bash
# Xcode build phase. Without GoogleService-Info.plist, the app runs with no push notifications.
set -e

source_file="$PROJECT_DIR/Bendwell/GoogleService-Info.plist"
output_file="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [[ -f "$source_file" ]]; then
  cp "$source_file" "$output_file"
else
  rm -f "$output_file"
fi
