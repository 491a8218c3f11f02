#!/bin/sh
# Stops the server, restores its database from a backup file on the host, and starts it again.
set -eu

backup_path=${1:?Usage: restore.sh <backup file>}
COMPOSE_FILE="$(dirname "$0")/../docker/docker-compose.yml"
export COMPOSE_FILE

if [ ! -r "$backup_path" ]; then
  echo "$backup_path is not a readable file" >&2
  exit 1
fi

# A refused backup leaves the database unchanged, so the server also restarts after a failure.
trap 'docker compose up --detach api' EXIT
docker compose stop api
# The file is passed on stdin, so that the container's user owns the copy.
docker compose run --rm -T api sh -ec '
  trap "rm /backups/upload.sqlite" EXIT
  cat > /backups/upload.sqlite
  node --require tsx/cjs apps/api/src/backup/cli.ts restore /backups/upload.sqlite
' < "$backup_path"
