# An Xcode build phase: refuses stale or missing settings, and adds Firebase's file if there is one.
set -eu

setting() { plutil -extract "$1" raw -o - "$SRCROOT/../app.json"; }

if [ "$(setting serverHost)" != "${QUICK_POLL_SERVER_HOST:-}" ] ||
  [ "$(setting bugsnagApiKey)" != "${QUICK_POLL_BUGSNAG_API_KEY:-}" ]; then
  echo "error: app.json has changed. Run 'bundle exec pod install' in ios/ again."
  exit 1
fi

case "$CONFIGURATION $QUICK_POLL_SERVER_HOST" in
  Release*.example)
    echo "error: Set serverHost in app.json to your server's host name before a release build."
    exit 1
    ;;
esac

resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$resources/"
else
  rm -f "$resources/GoogleService-Info.plist"
  echo "warning: ios/GoogleService-Info.plist is missing, so this build has no pushes and no Crashlytics."
fi
