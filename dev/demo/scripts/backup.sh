#!/bin/sh
# Acts out a backup, and touches no file.
printf 'scanning \033[1m%s\033[0m: 18,204 files\n' "$1"
sleep 0.4
echo 'warning: skipped 2 unreadable files' >&2
sleep 0.2
printf '\033[32msnapshot 4f1c opened\033[0m\n'
filled=
empty=....................
while [ -n "$empty" ]; do
  filled="$filled#"
  empty=${empty#.}
  printf '\r[\033[36m%s\033[0m%s] %3d%%  48 MB/s' "$filled" "$empty" $((${#filled} * 5))
  sleep 0.2
done
printf '\n\033[1;32msnapshot 4f1c saved\033[0m\n'
