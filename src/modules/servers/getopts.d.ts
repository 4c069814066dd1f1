// The package's own declaration uses `export =`, which hides the default export of its ES module.
declare module 'getopts' {
  type Options = {
    alias: Record<string, string | string[]>;
    boolean: string[];
    string: string[];
    /** Called for each undeclared flag. Returning false leaves it out of the result. */
    unknown: (name: string) => boolean;
  };

  export default function getopts(argv: string[], options: Options): Record<string, unknown>;
}
