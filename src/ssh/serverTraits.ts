interface ServerTraits {
  isWindows: boolean;
  /** Known to take a login sent right behind the service request. */
  takesPipelining: boolean;
  /** Signals the shell alone, and reports an exit while its children live. */
  signalsShellOnly: boolean;
  /** Closes every unused session whenever a command exits. */
  closesSpareOnExit: boolean;
}

/** What a version string such as `SSH-2.0-dropbear_2022.83` gives away. */
export function serverTraits(ident: string): ServerTraits {
  const isDropbear = /-dropbear/.test(ident);
  return {
    isWindows: /windows|winsshd/i.test(ident),
    takesPipelining: isDropbear || /-OpenSSH_\d/.test(ident),
    signalsShellOnly: isDropbear,
    closesSpareOnExit: isDropbear,
  };
}
