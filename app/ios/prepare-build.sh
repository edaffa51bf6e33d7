#!/bin/bash
# An Xcode build phase.
set -e

# Sets NODE_BINARY.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [ "$CONFIGURATION" = "Release" ]; then
  "$NODE_BINARY" "$SRCROOT/../native/checkRelease.js"
fi

# Copied here, since a project that lists a missing file does not build.
FIREBASE_FILE="$SRCROOT/FleetField/GoogleService-Info.plist"
if [ -f "$FIREBASE_FILE" ]; then
  cp "$FIREBASE_FILE" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
