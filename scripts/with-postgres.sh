#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on a free loopback port.
# Usage: scripts/with-postgres.sh COMMAND [ARGUMENT...]
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

newest_bin() { find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -n 1 || true; }

if [ -z "$(newest_bin)" ]; then
  as_root=(env DEBIAN_FRONTEND=noninteractive)
  [ "$(id -u)" -eq 0 ] || as_root=(sudo "${as_root[@]}")
  "${as_root[@]}" apt-get -qq update
  "${as_root[@]}" apt-get -qq -o DPkg::Lock::Timeout=300 install -y --no-install-recommends postgresql >&2
fi
bin=$(newest_bin)

folder=$(mktemp -d /tmp/saju-postgres.XXXXXX)
# initdb and the server refuse to run as root.
as_owner() { (cd "$folder" && if [ "$(id -u)" -eq 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi); }
clean_up() {
  as_owner "$bin/pg_ctl" -D data -m immediate stop >/dev/null 2>&1 || true
  rm -rf "$folder"
}
trap clean_up EXIT
trap 'exit 130' INT
trap 'exit 143' TERM

password=$(node -p 'require("node:crypto").randomUUID()')
echo "$password" >"$folder/password"
[ "$(id -u)" -ne 0 ] || chown -R postgres "$folder"
port=$(node -e 'const s = require("node:net").createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

as_owner "$bin/initdb" -D data -U saju --pwfile=password -A scram-sha-256 -E UTF8 --locale=C --no-sync >/dev/null
as_owner "$bin/pg_ctl" -D data -l log -w -o "-p $port -h 127.0.0.1 -k $folder" start >/dev/null || {
  cat "$folder/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://saju:$password@127.0.0.1:$port/postgres" "$@"
