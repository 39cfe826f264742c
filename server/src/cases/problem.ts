export type Path = (string | number)[];

/** Something wrong with a case, and where in its file. */
export interface Problem {
  path: Path;
  message: string;
}

/** A piece of a case's text, and where in its file. */
export interface Passage {
  path: Path;
  text: string;
}
