#!/bin/sh
# Acts out a chat bot's service script, and starts nothing.
say() {
  printf '%s \033[%sm%s\033[0m %s\n' "$(date +%T)" "$1" "$2" "$3"
  sleep 0.6
}

case $1 in
  restart)
    say 33 stop 'waiting for the bot to finish'
    say 32 done 'the bot is running again'
    ;;
  follow)
    count=0
    while say 32 info "answered message $((count += 1))"; do
      [ $((count % 5)) -ne 0 ] || say 33 warn 'rate limited, slowing down'
    done
    ;;
  *)
    echo 'usage: bot.sh restart|follow' >&2
    exit 2
    ;;
esac
