#!/bin/sh
# Acts out a check that fails, and uses no network.
printf '\033[32mok\033[0m  cloud.example, 61 days left\n'
printf '\033[32mok\033[0m  git.example, 48 days left\n'
sleep 0.2
echo 'error: media.example expired 2 days ago' >&2
exit 1
