#!/bin/bash
# Xcode build phase. Applies to the built app what only release builds need.
set -euo pipefail

if [[ "$CONFIGURATION" == "Debug" ]]; then
  exit 0
fi

# Debug builds load Metro and the dev server over HTTP.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# The project does not reference this file, so that debug builds succeed without it.
cp "$PROJECT_DIR/GoogleService-Info.plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"

# Uploads the debug symbols to Crashlytics.
bash "$PROJECT_DIR/../node_modules/@react-native-firebase/crashlytics/ios_config.sh"
