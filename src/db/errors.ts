/** Stored data that this version cannot open. It is left as it was found. */
export class StoredDataError extends Error {
  readonly problem: 'damaged' | 'newer';

  constructor(problem: StoredDataError['problem']) {
    super(
      problem === 'newer'
        ? 'It was saved by a newer version of Thumbshell.'
        : 'It is damaged.',
    );
    this.name = 'StoredDataError';
    this.problem = problem;
  }
}
