packages:
  - apps/*
  - packages/*
  - e2e
  - bench
onlyBuiltDependencies:
  - better-sqlite3
  - bun
