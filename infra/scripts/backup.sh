#!/bin/sh
# Writes a snapshot of the running server's database to a directory on the host.
set -eu

output_directory=${1:?Usage: backup.sh <output directory>}
file_name="portico-$(date -u +%Y%m%dT%H%M%SZ).sqlite"
COMPOSE_FILE="$(dirname "$0")/../docker/docker-compose.yml"
export COMPOSE_FILE

mkdir -p "$output_directory"
docker compose exec -T api node --require tsx/cjs apps/api/src/backup/cli.ts backup "/backups/$file_name"
docker compose cp "api:/backups/$file_name" "$output_directory/$file_name"
docker compose exec -T api rm "/backups/$file_name"
