#!/bin/bash
# A build phase. A release needs its settings, and only a debug build may reach local servers.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
  plutil -replace MetroAddress -string "localhost:${RCT_METRO_PORT:-7111}" "$plist"
  exit
fi

if [ "$PLATFORM_NAME" = iphoneos ] && [ -z "$DEVELOPMENT_TEAM" ]; then
  echo "error: Set APPLE_TEAM_ID to sign a release. See docs/deploying.md." >&2
  exit 1
fi

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."
if ! problem=$("$NODE_BINARY" --import tsx scripts/checkSettings.ts 2>&1); then
  echo "error: $problem" >&2
  exit 1
fi
