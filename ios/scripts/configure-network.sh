#!/bin/sh
# Xcode build phase. A debug build may use HTTP on the local network; a release
# build fails unless its API_URL uses HTTPS.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eqs "^API_URL=[\"']?https://" "$SRCROOT/../.env.release"; then
  echo 'error: API_URL in .env.release must be an HTTPS URL' >&2
  exit 1
fi
