#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the Firebase emulators over HTTP.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
